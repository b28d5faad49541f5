import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getAspect } from '../../domain/lights/aspect';
import { projectLights } from '../../domain/lights/getVisibleLights';
import type { Vessel } from '../../domain/lights/vessel';
import { SPACING } from '../../styles/metrics';
import { useTheme } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { LeftToRight } from '../common/LeftToRight';
import type { PictureArea } from '../frame/instrumentLayout';
import { describeVisibleLights, formatLightGroup } from '../lights/describeLights';
import { HullGroup } from '../lights/HullGroup';
import { IlluminationGroup } from '../lights/IlluminationGroup';
import { DEFAULT_LAMP_RADIUS, LightsGroup } from '../lights/LightsGroup';
import { SCENE_FRAME, SCENE_SIZE } from '../lights/sceneFrame';
import { HORIZON_Y } from '../lights/Seascape';
import { fitVessel } from '../lights/vesselPlacement';
import { FadeInLayer } from './FadeInLayer';
import { HorizonBackdrop } from './HorizonBackdrop';
import { layOutLightLabels } from './lightLabels';

const REVEAL_DURATION_MS = 600;

interface LightsRevealSceneProps {
  area: PictureArea;
  vessel: Vessel;
  bearingDeg: number;
  isMakingWay: boolean;
  /** Fades in the hull behind the lights, and a label for each. */
  isRevealed: boolean;
  /** Runs the flashing lights. Pass false while the screen is out of focus. */
  isAnimated: boolean;
}

/** A vessel's lights on a night sea that fills `area`, at the proportions of a `NightScene`. */
export function LightsRevealScene({
  area: { width, height, insets },
  vessel,
  bearingDeg,
  isMakingWay,
  isRevealed,
  isAnimated,
}: LightsRevealSceneProps) {
  const { t } = useTranslation('lights');
  const { colors } = useTheme();
  const innerWidth = width - insets.left - insets.right;
  const innerHeight = height - insets.top - insets.bottom;
  const scale = Math.min(innerWidth / SCENE_SIZE.width, innerHeight / SCENE_SIZE.height);
  const topY = insets.top + (innerHeight - SCENE_SIZE.height * scale) / 2;
  const placement = fitVessel(vessel, bearingDeg, {
    centerX: insets.left + innerWidth / 2,
    waterlineY: topY + SCENE_FRAME.waterlineY * scale,
    width: SCENE_FRAME.width * scale,
    height: SCENE_FRAME.height * scale,
  });
  const view = { bearingDeg, placement };
  const svgProps = { width, height, style: StyleSheet.absoluteFill };
  const labels = layOutLightLabels(
    projectLights(vessel, bearingDeg, isMakingWay),
    placement,
    {
      left: insets.left + SPACING.md,
      right: width - insets.right - SPACING.md,
      top: insets.top,
      bottom: placement.y,
    },
    group => formatLightGroup(t, group),
  );

  return (
    <LeftToRight
      accessible
      role="img"
      aria-label={t('sceneDescription', {
        lights: describeVisibleLights(t, vessel, bearingDeg, isMakingWay),
      })}
      style={StyleSheet.absoluteFill}
    >
      <HorizonBackdrop
        timeOfDay="night"
        width={width}
        height={height}
        horizonY={topY + HORIZON_Y * scale}
      />
      {isRevealed && (
        <FadeInLayer durationMs={REVEAL_DURATION_MS}>
          <Svg testID="revealed-hull" {...svgProps}>
            <HullGroup vessel={vessel} timeOfDay="night" isDetailed {...view} />
            <Path
              d={labels.map(label => label.leaderPath).join('')}
              stroke={colors.muted}
              fill="none"
            />
          </Svg>
          {labels.map(({ text, box, side }) => (
            <View
              key={text}
              style={[
                styles.label,
                box,
                { alignItems: side === 'left' ? 'flex-end' : 'flex-start' },
              ]}
            >
              <AppText variant="micro" weight="semibold" numberOfLines={1} isCompact>
                {text}
              </AppText>
            </View>
          ))}
          <View
            style={[
              styles.label,
              { right: insets.right + SPACING.lg, bottom: insets.bottom + SPACING.sm },
            ]}
          >
            <AppText variant="micro" color="muted" isCompact>
              {t(`aspect.${getAspect(bearingDeg)}`)}
            </AppText>
          </View>
        </FadeInLayer>
      )}
      <Svg {...svgProps}>
        {vessel.illumination && <IlluminationGroup illumination={vessel.illumination} {...view} />}
        <LightsGroup
          vessel={vessel}
          {...view}
          isMakingWay={isMakingWay}
          isAnimated={isAnimated}
          lampRadius={DEFAULT_LAMP_RADIUS * scale}
        />
      </Svg>
    </LeftToRight>
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute', justifyContent: 'center' },
});
