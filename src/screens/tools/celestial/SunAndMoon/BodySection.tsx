import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { Notice } from '../../../../components/common/Notice';
import type { BodyDay, BodyEvent } from '../../../../domain/celestial/computeBodyDay';
import { formatDegrees } from '../../../../domain/celestial/formatAngles';
import { formatClockTime, type ClockZone } from '../../../../domain/clockZone';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { SPACING } from '../../../../styles/metrics';
import { TimedSection } from './TimedSection';

const EVENT_ICONS = {
  sun: { rise: 'weather-sunset-up', meridianPassage: 'weather-sunny', set: 'weather-sunset-down' },
  moon: { rise: 'arrow-expand-up', meridianPassage: 'weather-night', set: 'arrow-collapse-down' },
} as const;

interface BodyProps {
  body: 'sun' | 'moon';
  zone: ClockZone;
}

function EventTile({ body, zone, event }: BodyProps & { event: BodyEvent }) {
  const { t } = useTranslation('celestial');
  const name = t(`${body}.${event.kind}`);
  const time = formatClockTime(event.timeMs, zone);
  const detail =
    event.kind === 'meridianPassage'
      ? t('altitudeValue', { angle: formatDegrees(event.altitudeDeg) })
      : t('azimuthValue', { angle: formatBearing(event.azimuthDeg) });
  return (
    <Card accessible aria-label={`${name}: ${time}, ${detail}`} style={styles.tile}>
      <Icon name={EVENT_ICONS[body][event.kind]} color={body === 'sun' ? 'warning' : 'primary'} />
      <AppText variant="heading" isCompact>
        {time}
      </AppText>
      <AppText variant="micro" weight="semibold" isCentered isCompact>
        {name}
      </AppText>
      <AppText variant="micro" color="muted" isCentered isCompact>
        {detail}
      </AppText>
    </Card>
  );
}

/** A body's events in time order. A missing rising or setting is stated in words. */
export function BodySection({
  body,
  zone,
  day,
  children,
}: BodyProps & { day: BodyDay; children: ReactNode }) {
  const { t } = useTranslation('celestial');
  const { events, horizonStatus } = day;
  const isMoonEventSkipped = body === 'moon' && ['noRise', 'noSet'].includes(horizonStatus);
  return (
    <TimedSection
      title={t(`body.${body}`)}
      timesMs={events.map(({ timeMs }) => timeMs)}
      zone={zone}
    >
      {horizonStatus !== 'risesAndSets' && (
        <Notice
          title={t(`${body}.${horizonStatus}`)}
          message={isMoonEventSkipped ? t('moonDelayHint') : undefined}
        />
      )}
      <View style={styles.tiles}>
        {events.map(event => (
          <EventTile key={event.timeMs} body={body} zone={zone} event={event} />
        ))}
      </View>
      {children}
    </TimedSection>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
