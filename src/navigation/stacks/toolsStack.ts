import { AnchorWatchScreen } from '../../screens/tools/AnchorWatch/AnchorWatchScreen';
import { AlmanacScreen } from '../../screens/tools/celestial/Almanac/AlmanacScreen';
import { CompassFormScreen } from '../../screens/tools/celestial/CompassForm/CompassFormScreen';
import { CompassWorkingScreen } from '../../screens/tools/celestial/CompassWorking/CompassWorkingScreen';
import { SightFormScreen } from '../../screens/tools/celestial/SightForm/SightFormScreen';
import { SightsScreen } from '../../screens/tools/celestial/Sights/SightsScreen';
import { SightWorkingScreen } from '../../screens/tools/celestial/SightWorking/SightWorkingScreen';
import { SunAndMoonScreen } from '../../screens/tools/celestial/SunAndMoon/SunAndMoonScreen';
import { ConverterScreen } from '../../screens/tools/Converter/ConverterScreen';
import { InterferenceLogScreen } from '../../screens/tools/InterferenceLog/InterferenceLogScreen';
import { JammingMapScreen } from '../../screens/tools/JammingMap/JammingMapScreen';
import { ManOverboardScreen } from '../../screens/tools/ManOverboard/ManOverboardScreen';
import { MorseTrainerScreen } from '../../screens/tools/MorseTrainer/MorseTrainerScreen';
import { OwnPositionScreen } from '../../screens/tools/OwnPosition/OwnPositionScreen';
import { PassageEditorScreen } from '../../screens/tools/passages/PassageEditor/PassageEditorScreen';
import { PassageListScreen } from '../../screens/tools/passages/PassageList/PassageListScreen';
import { PassageUnderWayScreen } from '../../screens/tools/passages/PassageUnderWay/PassageUnderWayScreen';
import { RadarScreen } from '../../screens/tools/Radar/RadarScreen';
import { RadioCardsScreen } from '../../screens/tools/RadioCards/RadioCardsScreen';
import { SatelliteScanScreen } from '../../screens/tools/SatelliteScan/SatelliteScanScreen';
import { DailyForecastScreen } from '../../screens/tools/SeaState/DailyForecastScreen';
import { SeaStateScreen } from '../../screens/tools/SeaState/SeaStateScreen';
import { TideScreen } from '../../screens/tools/Tide/TideScreen';
import { TideMonthScreen } from '../../screens/tools/TideMonth/TideMonthScreen';
import { TidePortMapScreen } from '../../screens/tools/TidePortMap/TidePortMapScreen';
import { TidePortsScreen } from '../../screens/tools/TidePorts/TidePortsScreen';
import { ToolsHomeScreen } from '../../screens/tools/ToolsHome/ToolsHomeScreen';
import { VhfDirectoryScreen } from '../../screens/tools/VhfDirectory/VhfDirectoryScreen';
import { VhfStationFormScreen } from '../../screens/tools/VhfStationForm/VhfStationFormScreen';
import { WindMapScreen } from '../../screens/tools/WindMap/WindMapScreen';
import type { ScreenTable } from '../screenTable';

export const toolsScreens = {
  ToolsHome: { getComponent: () => ToolsHomeScreen },
  AnchorWatch: { getComponent: () => AnchorWatchScreen },
  Radar: { getComponent: () => RadarScreen },
  ManOverboard: { getComponent: () => ManOverboardScreen },
  OwnPosition: { getComponent: () => OwnPositionScreen },
  SatelliteScan: { getComponent: () => SatelliteScanScreen },
  InterferenceLog: { getComponent: () => InterferenceLogScreen },
  JammingMap: { getComponent: () => JammingMapScreen },
  PassageList: { getComponent: () => PassageListScreen, awaitedData: 'passages' },
  PassageEditor: {
    getComponent: () => PassageEditorScreen,
    isFullScreen: true,
    awaitedData: 'passages',
  },
  PassageUnderWay: {
    getComponent: () => PassageUnderWayScreen,
    isFullScreen: true,
    awaitedData: 'passages',
  },
  TidePorts: { getComponent: () => TidePortsScreen },
  TidePortMap: { getComponent: () => TidePortMapScreen },
  TideMonth: { getComponent: () => TideMonthScreen },
  Tide: { getComponent: () => TideScreen },
  SunAndMoon: { getComponent: () => SunAndMoonScreen },
  Almanac: { getComponent: () => AlmanacScreen },
  Sights: { getComponent: () => SightsScreen, awaitedData: 'sights' },
  SightForm: { getComponent: () => SightFormScreen, awaitedData: 'sights' },
  SightWorking: { getComponent: () => SightWorkingScreen, awaitedData: 'sights' },
  CompassForm: { getComponent: () => CompassFormScreen },
  CompassWorking: { getComponent: () => CompassWorkingScreen },
  SeaState: { getComponent: () => SeaStateScreen },
  DailyForecast: { getComponent: () => DailyForecastScreen },
  WindMap: { getComponent: () => WindMapScreen },
  VhfDirectory: { getComponent: () => VhfDirectoryScreen },
  VhfStationForm: { getComponent: () => VhfStationFormScreen, awaitedData: 'stations' },
  RadioCards: { getComponent: () => RadioCardsScreen },
  MorseTrainer: {
    getComponent: () => MorseTrainerScreen,
    isFullScreen: true,
    awaitedData: 'progress',
  },
  Converter: { getComponent: () => ConverterScreen },
} satisfies ScreenTable;
