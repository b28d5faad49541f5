import { useEffect, useState } from 'react';
import { roundToWeatherPoint } from '../../../../protocol/feeds/coarsePositions';
import { portCatalog } from '../../../catalog/ports';
import type { ManualPosition } from '../../../domain/location/positionChoice';
import { useLocation } from '../../../hooks/useLocation';
import { useAppDispatch } from '../../../hooks/useStore';
import type { ForecastLocation } from '../../../store/preferences/preferencesSchema';
import { updatePreferences } from '../../../store/preferences/preferencesSlice';

function createForecastLocation({ lat, lon, portId }: ManualPosition): ForecastLocation {
  const port = portId && portCatalog.findById(portId);
  return port ? { lat, lon, port: { nameEn: port.nameEn, nameAr: port.nameAr } } : { lat, lon };
}

/**
 * Enables the daily forecast for a selection of `PositionSheet`. GPS is read once, because the app
 * has no permission to read it while closed.
 */
export function useForecastLocationPicker() {
  const dispatch = useAppDispatch();
  const [isAwaitingFix, setIsAwaitingFix] = useState(false);
  const { fix, status } = useLocation(isAwaitingFix);

  useEffect(() => {
    if (!isAwaitingFix || !fix) return;
    setIsAwaitingFix(false);
    dispatch(
      updatePreferences({ dailyForecast: { isEnabled: true, location: roundToWeatherPoint(fix) } }),
    );
  }, [dispatch, fix, isAwaitingFix]);

  function selectLocation(selection: ManualPosition | 'gps') {
    setIsAwaitingFix(selection === 'gps');
    if (selection === 'gps') return;
    dispatch(
      updatePreferences({
        dailyForecast: { isEnabled: true, location: createForecastLocation(selection) },
      }),
    );
  }

  return {
    /** Null unless a fix is awaited. */
    gpsStatus: isAwaitingFix ? status : null,
    selectLocation,
    cancelGpsRequest: () => setIsAwaitingFix(false),
  };
}
