import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { LeftToRight } from '../../../components/common/LeftToRight';
import { Pill } from '../../../components/common/Pill';
import type { DiagramLabel } from '../../../components/diagrams/Diagram';
import { createRadarTargets } from '../../../components/radar/createRadarTargets';
import { RadarDisplay } from '../../../components/radar/RadarDisplay';
import { MAX_SCOPE_WIDTH, SCOPE_SIZE } from '../../../components/radar/radarProjection';
import { RadarSweep } from '../../../components/radar/RadarSweep';
import { RANGE_SCALES_NM, type RadarSettings } from '../../../domain/radar/radarSettings';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { useAppDispatch } from '../../../hooks/useStore';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { layout } from '../../../styles/layout';
import { SPACING } from '../../../styles/metrics';
import { RADAR_COLORS } from '../../../styles/radarColors';
import { useTheme } from '../../../styles/theme';
import { ScopeBackdrop } from '../shared/ScopeBackdrop';
import type { RadarPicture } from './useRadarPicture';

const CORNER_INSET = 46;

interface RangeButtonProps {
  icon: IconName;
  label: string;
  /** Undefined past either end of the range scales. */
  rangeNm: RadarSettings['rangeNm'] | undefined;
}

function RangeButton({ rangeNm, ...buttonProps }: RangeButtonProps) {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      {...buttonProps}
      background="tint"
      isDisabled={!rangeNm}
      onPress={() => rangeNm && dispatch(updatePreferences({ radar: { rangeNm } }))}
    />
  );
}

interface RadarScopeProps {
  picture: RadarPicture;
  summary: string;
  selectedMmsi: string | undefined;
  onSelect(mmsi: string): void;
}

export function RadarScope({ picture, summary, selectedMmsi, onSelect }: RadarScopeProps) {
  const { t } = useTranslation('radar');
  const colors = RADAR_COLORS[useTheme().name];
  const isActive = useIsScreenActive();
  const { ownCourseDeg, ownVelocityKn, orientation, isLive, targets } = picture;
  const { rangeNm, vectorMode, vectorMinutes } = picture.settings;
  const scaleIndex = RANGE_SCALES_NM.indexOf(rangeNm);
  // The shortest scale is the only one that does not divide by three.
  const ringCount = scaleIndex === 0 ? 2 : 3;

  const createCornerLabels = (x: number, title: string, detail: string): DiagramLabel[] => [
    { x, y: 15, text: title, color: colors.ownShip, fontSize: 14 },
    { x, y: 31, text: detail, color: colors.scale, fontSize: 10, weight: 'regular' },
  ];
  const labels = [
    ...createCornerLabels(
      CORNER_INSET,
      t('miles', { value: rangeNm }),
      t('rings', { value: rangeNm / ringCount }),
    ),
    ...createCornerLabels(
      SCOPE_SIZE - CORNER_INSET,
      t('minutes', { value: vectorMinutes }),
      t(`vectors.${vectorMode}`),
    ),
  ];

  return (
    <>
      {!isLive && (
        <View style={layout.centered}>
          <Pill label={t('notLive')} icon="alert" tone="warning" />
        </View>
      )}
      <View style={styles.scope}>
        <RadarDisplay
          description={t('description', { summary })}
          rangeNm={rangeNm}
          ringCount={ringCount}
          upBearingDeg={orientation === 'courseUp' && ownCourseDeg !== null ? ownCourseDeg : 0}
          ownCourseDeg={ownCourseDeg}
          ownVectorKn={vectorMode === 'true' ? ownVelocityKn : null}
          targets={createRadarTargets(targets, vectorMode)}
          vectorMinutes={vectorMinutes}
          selectedTargetId={selectedMmsi}
          onTap={(_offsetNm, target) => target && onSelect(target.id)}
          labels={labels}
          backdrop={
            <>
              <ScopeBackdrop />
              {isLive && isActive && <RadarSweep />}
            </>
          }
        />
        <LeftToRight style={styles.bottomRow}>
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
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scope: { width: '100%', maxWidth: MAX_SCOPE_WIDTH, alignSelf: 'center' },
  bottomRow: {
    position: 'absolute',
    left: SPACING.xs,
    right: SPACING.xs,
    bottom: SPACING.xs,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
