import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../../components/common/AppText';
import { Icon, type IconName } from '../../../../../components/common/Icon';
import { Touchable } from '../../../../../components/common/Touchable';
import { layout } from '../../../../../styles/layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../../../styles/metrics';
import { createThemedStyles } from '../../../../../styles/theme';

interface PanelButton {
  icon: IconName;
  label: string;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

interface InstrumentPanelProps {
  buttons?: readonly PanelButton[];
  children: ReactNode;
}

const ButtonContent = memo(function ButtonContent({
  icon,
  label,
  isOn,
}: Pick<PanelButton, 'icon' | 'label' | 'isOn'>) {
  const color = isOn ? 'slate' : 'onSlate';
  return (
    <>
      <Icon name={icon} size={20} color={color} />
      <AppText variant="micro" color={color} isCentered isCompact>
        {label}
      </AppText>
    </>
  );
});

/** A slate instrument with its buttons along the bottom. */
export function InstrumentPanel({ buttons = [], children }: InstrumentPanelProps) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {children}
      <View style={styles.buttons}>
        {buttons.map(({ icon, label, isOn, isDisabled, onPress }) => (
          <Touchable
            key={icon}
            role={isOn === undefined ? 'button' : 'switch'}
            aria-label={label}
            aria-checked={isOn}
            disabled={isDisabled}
            onPress={() => onPress()}
            style={[layout.centered, styles.button, isOn && styles.activeButton]}
          >
            <ButtonContent icon={icon} label={label} isOn={isOn} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.slate },
  buttons: { flexDirection: 'row' },
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs },
  activeButton: { backgroundColor: colors.onSlate },
}));
