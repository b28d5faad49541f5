import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Slider } from '../../../../components/common/Slider';
import type { SkyDay } from '../../../../domain/celestial/computeSkyDay';
import {
  computeSkyPosition,
  type SkyPosition,
} from '../../../../domain/celestial/computeSkyPosition';
import { formatDegrees } from '../../../../domain/celestial/formatAngles';
import { formatClockOffset, formatClockTime, type ClockZone } from '../../../../domain/clockZone';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { MINUTE_MS } from '../../../../domain/time';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { SkyChart } from './sky/SkyChart';

const SLIDER_STEP_MINUTES = 5;

function BodyReading({ name, skyPosition }: { name: string; skyPosition: SkyPosition }) {
  const { t } = useTranslation('celestial');
  const altitudeText = t('altitudeValue', { angle: formatDegrees(skyPosition.altitudeDeg) });
  const azimuthText = t('azimuthValue', { angle: formatBearing(skyPosition.azimuthDeg) });
  return (
    <View accessible aria-label={`${name}: ${altitudeText}, ${azimuthText}`} style={layout.fill}>
      <AppText variant="label" isCentered isCompact>
        {name}
      </AppText>
      {[altitudeText, azimuthText].map((text, index) => (
        <AppText key={index} variant="micro" color="muted" isCentered isCompact>
          {text}
        </AppText>
      ))}
    </View>
  );
}

/** The day's chart, with a cursor at the present time (or midday) until the slider moves it. */
export function SkyPanel({ skyDay, zone }: { skyDay: SkyDay; zone: ClockZone }) {
  const { t } = useTranslation('celestial');
  const nowMs = useNowMs(MINUTE_MS);
  const [selectedMinutes, setSelectedMinutes] = useState<number | null>(null);
  const { position, range } = skyDay;
  const dayMinutes = (range.endMs - range.startMs) / MINUTE_MS;
  const nowMinutes = Math.floor((nowMs - range.startMs) / MINUTE_MS);
  const defaultMinutes = nowMinutes >= 0 && nowMinutes < dayMinutes ? nowMinutes : dayMinutes / 2;
  const cursorMinutes = Math.min(selectedMinutes ?? defaultMinutes, dayMinutes);
  const timeMs = range.startMs + cursorMinutes * MINUTE_MS;
  const sun = computeSkyPosition('sun', position, timeMs);
  const moon = computeSkyPosition('moon', position, timeMs);
  const timeText = formatClockTime(timeMs, zone);
  const offsetText = formatClockOffset(timeMs, zone);

  return (
    <>
      <SkyChart
        skyDay={skyDay}
        zone={zone}
        cursor={{ timeMs, sunAltitudeDeg: sun.altitudeDeg, moonAltitudeDeg: moon.altitudeDeg }}
        description={t('chartDescription')}
      />
      <View style={styles.controls}>
        <Slider
          label={t('timeOfDay')}
          value={cursorMinutes}
          valueText={`${timeText} ${offsetText}`}
          min={0}
          max={dayMinutes}
          step={SLIDER_STEP_MINUTES}
          onChange={setSelectedMinutes}
        />
        <View style={layout.tightRow}>
          <BodyReading name={t('body.sun')} skyPosition={sun} />
          <View accessible style={layout.centered}>
            <AppText variant="title" isCompact>
              {timeText}
            </AppText>
            <AppText variant="micro" color="muted" isCompact>
              {offsetText}
            </AppText>
          </View>
          <BodyReading name={t('body.moon')} skyPosition={moon} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.md },
});
