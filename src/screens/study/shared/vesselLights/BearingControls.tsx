import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { useTextScale } from '../../../../components/common/useTextScale';
import { usePane } from '../../../../components/frame/pane';
import { useIsNarrow } from '../../../../components/frame/useIsNarrow';
import { describeVisibleHoists } from '../../../../components/shapes/describeHoists';
import { getApparentHeading, getAspect } from '../../../../domain/lights/aspect';
import { getExhibitedLights } from '../../../../domain/lights/getVisibleLights';
import type { Vessel } from '../../../../domain/lights/vessel';
import { formatBearing } from '../../../../domain/text/formatNumbers';
import { useTranslation } from '../../../../i18n/useTranslation';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { ArcSlider } from './ArcSlider';
import { BearingPresets, BearingSteppers } from './BearingButtons';
import { useBearingDeg, useBearingSelector, type BearingStore } from './bearingStore';
import { SectorView } from './SectorView';
import type { SceneOptions } from './TurningScene';

/** In a narrower sheet, a large figure leaves no room for the steppers beside it. */
const MIN_WIDTH_WITH_LARGE_FIGURE = 370;
/** The most that the aspect wraps to, so that the slider stays under the finger as it changes. */
const ASPECT_HEIGHTS = { normalText: 68, largeText: 96 };

function BearingFigure({ bearingStore }: { bearingStore: BearingStore }) {
  const isLarge = usePane().width >= MIN_WIDTH_WITH_LARGE_FIGURE * useTextScale();
  return (
    <AppText variant={isLarge ? 'display' : 'title'} isCompact>
      {formatBearing(useBearingDeg(bearingStore))}
    </AppText>
  );
}

function AspectText({ bearingStore }: { bearingStore: BearingStore }) {
  const { t } = useTranslation('lights');
  const aspect = useBearingSelector(bearingStore, getAspect);
  const heading = useBearingSelector(bearingStore, getApparentHeading);
  return (
    <>
      <AppText variant="label" weight="semibold" isCompact>
        {t(`aspect.${aspect}`)}
      </AppText>
      <AppText variant="caption" color="muted" isCompact>
        {t(`heading.${heading}`)}
      </AppText>
    </>
  );
}

function HoistsText({ vessel, bearingStore }: { vessel: Vessel; bearingStore: BearingStore }) {
  const { t } = useTranslation('shapes');
  const bearingDeg = useBearingDeg(bearingStore);
  return <AppText variant="label">{describeVisibleHoists(t, vessel, bearingDeg)}</AppText>;
}

/** In a narrower pane, more space beside the dial would wrap the steppers. */
const MIN_SPACED_PANE_WIDTH = 385;

interface BearingControlsProps extends SceneOptions {
  bearingStore: BearingStore;
  /** Puts the slider beside the dial instead of below it. */
  isWide: boolean;
}

/** The dial, the readout and the slider, which all show and set one bearing. */
export function BearingControls(props: BearingControlsProps) {
  const { vessel, mode, isMakingWay, bearingStore, isWide } = props;
  const lights = mode === 'day' ? [] : getExhibitedLights(vessel, isMakingWay);
  const minHeight = ASPECT_HEIGHTS[useTextScale() > 1 ? 'largeText' : 'normalText'];
  const isNarrow = useIsNarrow(MIN_SPACED_PANE_WIDTH);
  const steppers = <BearingSteppers bearingStore={bearingStore} />;
  const slider = (
    <View style={layout.tightColumn}>
      <ArcSlider lights={lights} bearingStore={bearingStore} />
      <BearingPresets bearingStore={bearingStore} />
      {mode === 'day' && <HoistsText vessel={vessel} bearingStore={bearingStore} />}
    </View>
  );
  return (
    <View style={layout.tightColumn}>
      <View style={layout.row}>
        <SectorView lights={lights} bearingStore={bearingStore} />
        <View style={[styles.readout, !isNarrow && styles.spaced]}>
          <View style={isWide && layout.row}>
            <View style={styles.bearing}>
              <BearingFigure bearingStore={bearingStore} />
              {!isWide && steppers}
            </View>
            <View style={isWide ? layout.fill : { minHeight }}>
              <AspectText bearingStore={bearingStore} />
            </View>
            {isWide && steppers}
          </View>
          {isWide && slider}
        </View>
      </View>
      {!isWide && slider}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flex: 1, gap: SPACING.sm, alignSelf: 'flex-start' },
  spaced: { paddingStart: SPACING.sm },
  bearing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: SPACING.xs,
  },
});
