import { useAppSelector } from '../../../../hooks/useStore';

/** In exam mode, the bridge shows nothing that the radar computes from a target's motion. */
export function useIsExamMode(): boolean {
  return useAppSelector(state => state.preferences.simulator.isExamMode);
}
