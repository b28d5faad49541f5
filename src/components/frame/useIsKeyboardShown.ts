import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Tells whether the keyboard is open and was opened while this screen was in front. */
export function useIsKeyboardShown(): boolean {
  const navigation = useNavigation();
  const [isShown, setIsShown] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsShown(navigation.isFocused())),
      Keyboard.addListener('keyboardDidHide', () => setIsShown(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [navigation]);

  return isShown;
}
