import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../../components/common/Pill';
import { useAppDispatch } from '../../../hooks/useStore';
import { useTranslation } from '../../../i18n/useTranslation';
import { applyManualPosition } from '../../../store/position/applyManualPosition';
import { SPACING } from '../../../styles/metrics';
import { PortPickerSheet } from '../../shared/PortPickerSheet';

/** Offers a port as the position, because the home never asks for the location permission. */
export function ChoosePortButton() {
  const { t } = useTranslation('ports');
  const dispatch = useAppDispatch();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View style={styles.button}>
      <Pill
        icon="map-marker-outline"
        label={t('choosePort')}
        onPress={() => setIsPickerVisible(true)}
      />
      <PortPickerSheet
        isVisible={isPickerVisible}
        onSelect={({ id, lat, lon }) => dispatch(applyManualPosition({ lat, lon, portId: id }))}
        onClose={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginBottom: SPACING.sm },
});
