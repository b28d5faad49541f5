import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { ListGroup } from '../../../../components/common/ListGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { useIsTextLarge } from '../../../../components/common/useTextScale';
import type { Twilight } from '../../../../domain/celestial/computeSunDay';
import { formatClockTime, type ClockZone } from '../../../../domain/clockZone';
import { formatDecimal } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { RADIUS } from '../../../../styles/metrics';
import { SKY_COLORS } from '../../../../styles/skyColors';
import { useTheme } from '../../../../styles/theme';
import { TimedSection } from './TimedSection';

function LimitTimes({
  label,
  timesMs,
  zone,
}: {
  label: string;
  timesMs: number[];
  zone: ClockZone;
}) {
  const { t } = useTranslation('celestial');
  const text = timesMs.map(timeMs => formatClockTime(timeMs, zone)).join('\n') || t('none');
  return (
    <View accessible aria-label={`${label}: ${text}`} style={styles.times}>
      <AppText variant="micro" color="muted" isCompact>
        {label}
      </AppText>
      <AppText variant="subheading">{text}</AppText>
    </View>
  );
}

function TwilightRow({ twilight, zone }: { twilight: Twilight; zone: ClockZone }) {
  const { t } = useTranslation('celestial');
  const { kind, status, altitudeDeg, dawnTimesMs, duskTimesMs } = twilight;
  const backgroundColor = SKY_COLORS[useTheme().name][kind];
  const isStacked = useIsTextLarge();
  const times = status === 'crosses' && (
    <View style={layout.row}>
      <LimitTimes label={t('twilight.dawn')} timesMs={dawnTimesMs} zone={zone} />
      <LimitTimes label={t('twilight.dusk')} timesMs={duskTimesMs} zone={zone} />
    </View>
  );
  return (
    <ListRow
      leading={<View style={[styles.swatch, { backgroundColor }]} />}
      title={t(`twilight.${kind}`)}
      subtitle={t(`twilight.${status}`, { angle: `${formatDecimal(altitudeDeg, 0)}°` })}
      trailing={!isStacked && times}
    >
      {isStacked && times}
    </ListRow>
  );
}

export function TwilightSection({ twilights, zone }: { twilights: Twilight[]; zone: ClockZone }) {
  const { t } = useTranslation('celestial');
  const timesMs = twilights.flatMap(({ dawnTimesMs, duskTimesMs }) => [
    ...dawnTimesMs,
    ...duskTimesMs,
  ]);
  return (
    <TimedSection title={t('twilight')} timesMs={timesMs} zone={zone}>
      <ListGroup>
        {twilights.map(twilight => (
          <TwilightRow key={twilight.kind} twilight={twilight} zone={zone} />
        ))}
      </ListGroup>
      <AppText variant="caption" color="muted">
        {t('twilightHint')}
      </AppText>
    </TimedSection>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 12, alignSelf: 'stretch', borderRadius: RADIUS.sm },
  times: { minWidth: 52, alignItems: 'center' },
});
