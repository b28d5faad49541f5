import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
// Metro defers a named import until its first use, but not a default import.
import { ReactNativeModal as Modal } from 'react-native-modal';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useLanguage } from '../../i18n/useLanguage';
import { useTheme } from '../../styles/theme';
import { LanguageScope } from '../common/LanguageScope';
import { guardPress } from '../common/tapGuard';
import { useIsMotionReduced } from '../common/useIsMotionReduced';

const ANIMATION_MS = 220;

interface AppModalProps {
  isVisible: boolean;
  placement: 'bottom' | 'center';
  onClose(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrim, animation and direction that sheets and dialogs share. It mounts when first opened. */
export function AppModal({ isVisible, placement, onClose, style, children }: AppModalProps) {
  const { colors } = useTheme();
  const { language } = useLanguage();
  const frame = useSafeAreaFrame();
  const isSliding = !useIsMotionReduced() && placement === 'bottom';
  const [hasOpened, setHasOpened] = useState(isVisible);
  if (isVisible && !hasOpened) setHasOpened(true);
  if (!hasOpened) return null;

  return (
    <Modal
      isVisible={isVisible}
      animationIn={isSliding ? 'slideInUp' : 'fadeIn'}
      animationOut={isSliding ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={ANIMATION_MS}
      animationOutTiming={ANIMATION_MS}
      backdropTransitionOutTiming={ANIMATION_MS}
      backdropColor={colors.scrim}
      deviceHeight={frame.height}
      deviceWidth={frame.width}
      onBackdropPress={guardPress(() => onClose())}
      onBackButtonPress={onClose}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.container, styles[placement]]}>
        {/* A modal is a separate native root, which does not inherit the app's direction. */}
        <LanguageScope
          language={language}
          onAccessibilityEscape={onClose}
          style={[style, !isVisible && styles.closing]}
        >
          {children}
        </LanguageScope>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  // The content stays mounted while it animates out.
  closing: { pointerEvents: 'none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
