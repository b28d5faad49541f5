import { Badge } from '../../../../components/common/Badge';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import type { Signal } from '../../../../domain/sounds/signal';
import { useTranslation } from '../../../../i18n/useTranslation';

export function SignalFacts({ signal }: { signal: Signal }) {
  const { t } = useTranslation('sounds');
  const { isExample, repetition, lightSignal } = signal;
  if (!isExample && !repetition && !lightSignal) return null;
  return (
    <ListGroup>
      {isExample && (
        <ListRow
          leading={<Badge icon="information-outline" tone="warning" />}
          title={t('example')}
          subtitle={t('exampleHint')}
        />
      )}
      {repetition && (
        <ListRow
          leading={<Badge icon="timer-outline" />}
          title={t('repetition')}
          subtitle={t(`repetition.${repetition}`)}
        />
      )}
      {lightSignal && (
        <ListRow
          leading={<Badge icon="lightbulb-on-outline" />}
          title={t('light')}
          subtitle={t(`light.${lightSignal}`)}
        />
      )}
    </ListGroup>
  );
}
