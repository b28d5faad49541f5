import { useMemo } from 'react';
import { Circle, Path } from 'react-native-svg';
import { buildCirclePath } from '../../../../components/diagrams/polarGeometry';
import { PaletteScope } from '../../../../components/frame/PaletteScope';
import { isDangerous, isOtherVessel, type TrackedTarget } from '../../../../domain/radar/target';
import { MINUTE_MS, SECOND_MS } from '../../../../domain/time';
import { useAppNavigation } from '../../../../hooks/useAppNavigation';
import { useNowMs } from '../../../../hooks/useNowMs';
import { useServices } from '../../../../hooks/useServices';
import { useShipData } from '../../../../hooks/useShipData';
import { useAppStore } from '../../../../hooks/useStore';
import { useUnits } from '../../../../hooks/useUnits';
import { formatTimeSpan } from '../../../../i18n/formatTimeSpan';
import { useLanguage } from '../../../../i18n/useLanguage';
import { useTranslation } from '../../../../i18n/useTranslation';
import { type RadarPicture, readRadarPicture } from '../../../../store/radar/readRadarPicture';
import { useTheme } from '../../../../styles/theme';
import { LiveTile, type TileReading } from './LiveTile';
import { DIAL_RADIUS, TileDial } from './TileDial';

const UPDATE_INTERVAL_MS = 5 * SECOND_MS;
const RINGS_PATH = [1, 2]
  .map(count => buildCirclePath({ x: 0, y: 0 }, (count * DIAL_RADIUS) / 3))
  .join('');

/** Returns the picture while the ship's own AIS is live. The home never asks the server for vessels. */
function useLivePicture(): RadarPicture | null {
  const store = useAppStore();
  const services = useServices();
  const isReceiving = useShipData(snapshot => snapshot.status === 'receiving');
  const nowMs = useNowMs(UPDATE_INTERVAL_MS, isReceiving);
  return useMemo(() => {
    const picture = isReceiving ? readRadarPicture(store, services, false, nowMs) : null;
    return picture?.ownPosition.fix && picture.liveSources.length > 0 ? picture : null;
  }, [isReceiving, nowMs, services, store]);
}

/** Rounds to whole points, which format faster than fractions. */
function buildEchoPath(targets: readonly TrackedTarget[], rangeNm: number): string {
  const unitsPerNm = DIAL_RADIUS / rangeNm;
  return targets
    .filter(target => target.rangeNm <= rangeNm)
    .map(
      ({ offsetNm }) =>
        `M${Math.round(offsetNm.east * unitsPerNm)} ${Math.round(-offsetNm.north * unitsPerNm)}h0.1`,
    )
    .join('');
}

function ScopeTile() {
  const { t } = useTranslation('tools');
  const { language } = useLanguage();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const distanceUnits = useUnits('distance');
  const picture = useLivePicture();

  function formatRadarReading({ targets, targetCount, settings }: RadarPicture): TileReading {
    const danger = targets.find(isDangerous);
    if (!danger) {
      return {
        value: String(targetCount),
        detail: t('targetsWithin', { range: distanceUnits.formatLimitText(settings.rangeNm) }),
      };
    }
    const { approach, rangeNm } = danger;
    if (!approach)
      return {
        ...distanceUnits.formatCompactParts(rangeNm, 1),
        detail: t('distressBeacon'),
        color: 'danger',
      };
    const span = formatTimeSpan(approach.tcpaMinutes * MINUTE_MS, language, {
      smallestUnit: approach.tcpaMinutes < 1 ? 'second' : 'minute',
      grammaticalCase: 'genitive',
    });
    return {
      ...distanceUnits.formatCompactParts(approach.cpaNm, 2, [
        { value: settings.cpaLimitNm, comparison: '>=' },
      ]),
      detail: t('cpaIn', { span }),
      color: 'danger',
    };
  }

  return (
    <LiveTile
      title={t('tool.Radar')}
      reading={picture && formatRadarReading(picture)}
      purpose={t('purpose.Radar')}
      picture={
        <TileDial fill={colors.slate} stroke={colors.primary}>
          <Path d={RINGS_PATH} stroke={colors.primary} strokeOpacity={0.45} />
          <Path
            d={`M0,0V${-DIAL_RADIUS}A${DIAL_RADIUS},${DIAL_RADIUS} 0 0 1 ${DIAL_RADIUS * Math.SQRT1_2},${-DIAL_RADIUS * Math.SQRT1_2}Z`}
            fill={colors.primary}
            fillOpacity={0.25}
          />
          {picture && (
            <>
              <Path
                d={buildEchoPath(picture.targets.filter(isOtherVessel), picture.settings.rangeNm)}
                stroke={colors.primary}
                strokeWidth={4}
              />
              <Path
                d={buildEchoPath(picture.targets.filter(isDangerous), picture.settings.rangeNm)}
                stroke={colors.accent}
                strokeWidth={6}
              />
            </>
          )}
          <Circle r={2} fill={colors.text} />
        </TileDial>
      }
      onPress={() => navigation.navigate('Radar')}
    />
  );
}

export function RadarTile() {
  return (
    <PaletteScope palette="dark">
      <ScopeTile />
    </PaletteScope>
  );
}
