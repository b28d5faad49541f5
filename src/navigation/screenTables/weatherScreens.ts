import { DailyForecastScreen } from '../../screens/tools/SeaState/DailyForecastScreen';
import { SeaStateScreen } from '../../screens/tools/SeaState/SeaStateScreen';
import type { ScreenTable } from '../screenTable';

export const weatherScreens = {
  SeaState: { getComponent: () => SeaStateScreen },
  DailyForecast: { getComponent: () => DailyForecastScreen },
} satisfies ScreenTable;
