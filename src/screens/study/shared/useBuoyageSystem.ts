import type { BuoyageSystem } from '../../../domain/buoys/buoy';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';

/** Like `useState`, for the IALA region that the user chose last. */
export function useBuoyageSystem() {
  const dispatch = useAppDispatch();
  const system = useAppSelector(state => state.preferences.buoyageSystem);
  const setSystem = (buoyageSystem: BuoyageSystem) =>
    void dispatch(updatePreferences({ buoyageSystem }));
  return [system, setSystem] as const;
}
