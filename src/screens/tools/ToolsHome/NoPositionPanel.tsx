import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { useAppDispatch } from '../../../hooks/useStore';
import { applyManualPosition } from '../../../store/position/applyManualPosition';
import { layout } from '../../../styles/layout';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { createThemedStyles } from '../../../styles/theme';
import { PortPickerSheet } from '../../shared/PortPickerSheet';

/** Offers a port, because the menu never asks for the location permission. */
export function NoPositionPanel() {
  const styles = useStyles();
  const { t } = useTranslation(['tools', 'ports']);
  const dispatch = useAppDispatch();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <View style={[layout.row, styles.panel]}>
      <AppText variant="caption" color="onHeaderMuted" isCompact style={layout.fill}>
        {t('noPositionHint')}
      </AppText>
      <Button
        variant="onHeader"
        label={t('ports:choosePort')}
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

const useStyles = createThemedStyles(colors => ({
  // As high as ConditionsPanel, so that the tiles do not move when the first fix arrives.
  panel: {
    minHeight: 84,
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.headerPanel,
  },
}));
