import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving this screen. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onPress]),
  );
}
