import { AppText } from '../../../components/common/AppText';
import { FigureRow } from '../../../components/common/FigureRow';
import { Section } from '../../../components/common/Section';
import type { Port } from '../../../domain/tides/port';
import type { TideDay } from '../../../domain/tides/tideDay';
import { useUnits } from '../../../hooks/useUnits';
import { useTranslation } from '../../../i18n/useTranslation';
import { useTideFormats } from '../shared/tides/useTideFormats';

export function CycleSection({ port, day }: { port: Port; day: TideDay }) {
  const { t } = useTranslation('tides');
  const { formatParts } = useUnits('depth');
  const { formatPortDate } = useTideFormats(port);
  const { nextSpringsMs, nextNeapsMs, isDeclinational } = day.cycle;
  return (
    <Section title={t('cycle.title')}>
      <FigureRow
        figures={[
          { label: t('cycle.range'), ...formatParts(day.maxHeightM - day.minHeightM, 2) },
          { label: t('cycle.nextSprings'), value: formatPortDate(nextSpringsMs, 'dayMonth') },
          { label: t('cycle.nextNeaps'), value: formatPortDate(nextNeapsMs, 'dayMonth') },
        ]}
      />
      {isDeclinational && (
        <AppText variant="caption" color="muted">
          {t('cycle.declinational')}
        </AppText>
      )}
    </Section>
  );
}
