import { useEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useLanguage } from '../../i18n/useLanguage';
import { layout } from '../../styles/layout';
import { LanguageScope } from '../common/LanguageScope';

function ignoreBackButton(): void {}

/** Covers the app and any open sheet or dialog for as long as it is mounted. */
export function TopmostOverlay({ children }: { children: ReactNode }) {
  const { language } = useLanguage();
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <LanguageScope language={language} style={layout.fill}>
      {children}
    </LanguageScope>
  );
  // iOS refuses to present a modal while another one is open. Android stacks them.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={ignoreBackButton}>
      {content}
    </Modal>
  );
}
