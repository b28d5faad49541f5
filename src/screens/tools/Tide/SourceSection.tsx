import { memo } from 'react';
import { ListGroup } from '../../../components/common/ListGroup';
import { ListRow } from '../../../components/common/ListRow';
import { Section } from '../../../components/common/Section';
import { formatPosition } from '../../../domain/geodesy/formatPosition';
import type { Port } from '../../../domain/tides/port';
import { useLanguage } from '../../../i18n/useLanguage';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTideFormats } from '../shared/tides/useTideFormats';

export const SourceSection = memo(function SourceSection({ port }: { port: Port }) {
  const { t } = useTranslation('tideSources');
  const { getText } = useLanguage();
  const { formatHeight } = useTideFormats(port);
  const { crossCheck } = port;
  const accuracyNotes = [
    crossCheck &&
      t('accuracy.crossCheck', {
        height: formatHeight(crossCheck.heightRmsM),
        minutes: Math.round(crossCheck.meanTimeDifferenceMinutes),
      }),
    port.hasQualityWarning && t('accuracy.qualityWarning'),
    t('accuracy.weather'),
  ];
  return (
    <Section title={t('title')}>
      <ListGroup>
        <ListRow title={getText(port, 'country')} subtitle={formatPosition(port)} />
        <ListRow
          title={t(`datum.${port.datum}`)}
          subtitle={t(port.isDatumComputed ? 'datum.computed' : 'datum.published')}
        />
        <ListRow title={t('accuracy.title')} subtitle={accuracyNotes.filter(Boolean).join(' ')} />
        <ListRow title={t(`kind.${port.source}`)} subtitle={t(`credit.${port.source}`)} />
      </ListGroup>
    </Section>
  );
});
