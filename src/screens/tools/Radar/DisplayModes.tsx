import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Segments } from '../../../components/common/Segments';
import { ORIENTATIONS, VECTOR_MODES } from '../../../domain/radar/radarSettings';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';
import { layout } from '../../../styles/layout';

export const DisplayModes = memo(function DisplayModes() {
  const { t } = useTranslation('radar');
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.preferences.radar);
  return (
    <View style={layout.wrappedRow}>
      <View style={styles.group}>
        <Segments
          label={t('orientationLabel')}
          options={ORIENTATIONS.map(value => ({ value, label: t(`orientation.${value}`) }))}
          value={settings.orientation}
          onChange={orientation => dispatch(updatePreferences({ radar: { orientation } }))}
        />
      </View>
      <View style={styles.group}>
        <Segments
          label={t('vectorsLabel')}
          options={VECTOR_MODES.map(value => ({ value, label: t(`vectorMode.${value}`) }))}
          value={settings.vectorMode}
          onChange={vectorMode => dispatch(updatePreferences({ radar: { vectorMode } }))}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexBasis: 170 },
});
