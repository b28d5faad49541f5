import type { SignalsMode } from '../domain/signalsTest/signalsTest';
import { startSignalsTest } from '../store/signalsTest/playSignalsTest';
import { useAppNavigation } from './useAppNavigation';
import { useAppDispatch } from './useStore';

/** Returns a function that resumes or starts a signals test, and shows it. */
export function useOpenSignalsTest() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return (mode: SignalsMode) => {
    dispatch(startSignalsTest(mode));
    navigation.navigate('SignalsTest', { mode });
  };
}
