import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Returns null unless the keyboard is open and was opened while this screen was in front. */
export function useKeyboardHeight(): number | null {
  const navigation = useNavigation();
  const [height, setHeight] = useState<number | null>(null);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setHeight(navigation.isFocused() ? endCoordinates.height : null),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(null)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [navigation]);

  return height;
}
