import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Pill } from '../../../../components/common/Pill';
import { RoundButton } from '../../../../components/common/RoundButton';
import { Segments } from '../../../../components/common/Segments';
import { RANGE_SCALES_NM } from '../../../../domain/radar/radarSettings';
import { useAppDispatch } from '../../../../hooks/useStore';
import { useTranslation } from '../../../../i18n/useTranslation';
import { updatePreferences } from '../../../../store/preferences/preferencesSlice';
import { layout } from '../../../../styles/layout';
import { SPACING } from '../../../../styles/metrics';
import { useRadarSelector } from '../useRadar';

function ScopeWarning() {
  const { t } = useTranslation('radar');
  const messageKey = useRadarSelector(({ ownPosition, liveSources, orientation, settings }) => {
    if (!ownPosition.position) return 'noPosition';
    if (liveSources.length === 0) return 'notLive';
    return orientation === settings.orientation ? null : 'noCourse';
  });
  if (!messageKey) return null;
  return (
    <View style={[layout.centered, layout.shrink, styles.inert]}>
      <Pill label={t(messageKey)} icon="alert" tone="warning" />
    </View>
  );
}

function OrientationButton() {
  const { t } = useTranslation('radar');
  const dispatch = useAppDispatch();
  const isCourseUp = useRadarSelector(({ settings }) => settings.orientation === 'courseUp');
  const color = isCourseUp ? 'onPrimary' : 'onControl';
  return (
    <RoundButton
      label={t('orientation.courseUp')}
      isSelected={isCourseUp}
      onPress={() =>
        dispatch(updatePreferences({ radar: { orientation: isCourseUp ? 'northUp' : 'courseUp' } }))
      }
    >
      <Icon name="navigation" size={16} color={color} />
      <AppText variant="micro" weight="bold" color={color} isCompact>
        {isCourseUp ? 'COG' : 'N'}
      </AppText>
    </RoundButton>
  );
}

function RangeButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation('radar');
  const rangeNm = useRadarSelector(({ settings }) => settings.rangeNm);
  return (
    <RoundButton label={t('rangeButton', { value: rangeNm })} onPress={onPress}>
      <AppText variant="label" weight="bold" color="onControl" isCompact style={styles.rangeValue}>
        {String(rangeNm)}
      </AppText>
      <AppText variant="micro" weight="semibold" color="muted" isCompact>
        {t('mileSymbol')}
      </AppText>
    </RoundButton>
  );
}

function RangeSegments({ onClose }: { onClose(): void }) {
  const { t } = useTranslation('radar');
  const dispatch = useAppDispatch();
  return (
    <Segments
      label={t('rangeScale')}
      options={RANGE_SCALES_NM.map(value => ({ value, label: String(value) }))}
      value={useRadarSelector(({ settings }) => settings.rangeNm)}
      onChange={rangeNm => {
        dispatch(updatePreferences({ radar: { rangeNm } }));
        onClose();
      }}
    />
  );
}

/** The orientation and range buttons, with any warning between them. */
export function ScopeControls() {
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  return (
    <>
      {isChoosingRange && <RangeSegments onClose={() => setIsChoosingRange(false)} />}
      <View style={styles.row}>
        <OrientationButton />
        <ScopeWarning />
        <RangeButton onPress={() => setIsChoosingRange(!isChoosingRange)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
  rangeValue: { marginBottom: -SPACING.xs },
});
