import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import type { IconName } from '../../../components/common/Icon';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Pill } from '../../../components/common/Pill';
import { RoundButton } from '../../../components/common/RoundButton';
import { FittedPicture } from '../../../components/frame/FittedPicture';
import type { PictureArea } from '../../../components/frame/instrumentLayout';
import { createRadarTargets } from '../../../components/radar/createRadarTargets';
import { RadarDisplay } from '../../../components/radar/RadarDisplay';
import { RadarSweep } from '../../../components/radar/RadarSweep';
import { RANGE_SCALES_NM, type RadarSettings } from '../../../domain/radar/radarSettings';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useAppDispatch } from '../../../hooks/useStore';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { ScopeBackdrop } from '../shared/ScopeBackdrop';
import type { RadarPicture } from './useRadarPicture';

/** The shortest range scale is the only one that does not divide by three. */
function getRingCount(rangeNm: number): number {
  return rangeNm === RANGE_SCALES_NM[0] ? 2 : 3;
}

interface RangeButtonProps {
  icon: IconName;
  label: string;
  /** Undefined past either end of the range scales. */
  rangeNm: RadarSettings['rangeNm'] | undefined;
}

function RangeButton({ rangeNm, ...buttonProps }: RangeButtonProps) {
  const dispatch = useAppDispatch();
  return (
    <RoundButton
      {...buttonProps}
      isRepeatable
      isDisabled={!rangeNm}
      onPress={() => rangeNm && dispatch(updatePreferences({ radar: { rangeNm } }))}
    />
  );
}

interface RadarScopeProps {
  area: PictureArea;
  picture: RadarPicture;
  summary: string;
  selectedMmsi: string | undefined;
  onSelect(mmsi: string): void;
}

export function RadarScope({ area, picture, summary, selectedMmsi, onSelect }: RadarScopeProps) {
  const { t } = useTranslation('radar');
  const isActive = useIsScreenActive();
  const { ownCourseDeg, ownVelocityKn, orientation, isLive, targets } = picture;
  const { rangeNm, vectorMode, vectorMinutes } = picture.settings;

  return (
    <>
      <ScopeBackdrop />
      <FittedPicture area={area} aspectRatio={1}>
        <RadarDisplay
          description={t('description', { summary })}
          rangeNm={rangeNm}
          ringCount={getRingCount(rangeNm)}
          upBearingDeg={orientation === 'courseUp' && ownCourseDeg !== null ? ownCourseDeg : 0}
          ownCourseDeg={ownCourseDeg}
          ownVectorKn={vectorMode === 'true' ? ownVelocityKn : null}
          targets={createRadarTargets(targets, vectorMode)}
          vectorMinutes={vectorMinutes}
          selectedTargetId={selectedMmsi}
          onTap={(_offsetNm, target) => target && onSelect(target.id)}
          isTransparent
          backdrop={isLive && isActive && <RadarSweep />}
        />
      </FittedPicture>
    </>
  );
}

/** The range, the vectors and the range buttons, in the corners around the scope. */
export function RadarOverlay({ picture: { settings, isLive } }: { picture: RadarPicture }) {
  const { t } = useTranslation('radar');
  const { rangeNm, vectorMode, vectorMinutes } = settings;
  const scaleIndex = RANGE_SCALES_NM.indexOf(rangeNm);
  return (
    <>
      <View style={[styles.corners, styles.inert]}>
        <View style={layout.shrink}>
          <AppText variant="subheading" isCompact>
            {t('miles', { value: rangeNm })}
          </AppText>
          <AppText variant="micro" color="muted" isCompact>
            {t('rings', { value: rangeNm / getRingCount(rangeNm) })}
          </AppText>
        </View>
        <View style={[layout.shrink, styles.endCorner]}>
          <AppText variant="subheading" isCompact>
            {t('minutes', { value: vectorMinutes })}
          </AppText>
          <AppText variant="micro" color="muted" isCompact>
            {t(`vectors.${vectorMode}`)}
          </AppText>
        </View>
      </View>
      {!isLive && (
        <View style={[layout.centered, styles.inert]}>
          <Pill label={t('notLive')} icon="alert" tone="warning" />
        </View>
      )}
      <LeftToRight style={[styles.corners, styles.buttons]}>
        <RangeButton
          icon="magnify-minus-outline"
          label={t('longerRange')}
          rangeNm={RANGE_SCALES_NM[scaleIndex + 1]}
        />
        <RangeButton
          icon="magnify-plus-outline"
          label={t('shorterRange')}
          rangeNm={RANGE_SCALES_NM[scaleIndex - 1]}
        />
      </LeftToRight>
    </>
  );
}

const styles = StyleSheet.create({
  corners: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.lg },
  endCorner: { alignItems: 'flex-end' },
  inert: { pointerEvents: 'none' },
  buttons: { marginTop: 'auto', pointerEvents: 'box-none' },
});
