import type { ReactNode } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { Section } from '../../../../components/common/Section';
import { formatClockOffsets, type ClockZone } from '../../../../domain/clockZone';
import { useTranslation } from '../../../../i18n/useTranslation';

interface TimedSectionProps {
  title: string;
  timesMs: number[];
  zone: ClockZone;
  children: ReactNode;
}

/** A section whose heading names the UTC offset of the times in it. */
export function TimedSection({ title, timesMs, zone, children }: TimedSectionProps) {
  const { t } = useTranslation('celestial');
  const zoneCaption = timesMs.length > 0 && (
    <AppText variant="caption" color="muted" isCompact>
      {t('timesIn', { zone: formatClockOffsets(timesMs, zone) })}
    </AppText>
  );
  return (
    <Section title={title} accessory={zoneCaption}>
      {children}
    </Section>
  );
}
