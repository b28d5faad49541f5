import { AboutScreen } from '../../screens/settings/About/AboutScreen';
import { ErrorLogScreen } from '../../screens/settings/ErrorLog/ErrorLogScreen';
import { LicencesScreen } from '../../screens/settings/Licences/LicencesScreen';
import { SettingsHomeScreen } from '../../screens/settings/SettingsHome/SettingsHomeScreen';
import { ShipInstrumentsScreen } from '../../screens/settings/ShipInstruments/ShipInstrumentsScreen';
import { ShipProfileScreen } from '../../screens/settings/ShipProfile/ShipProfileScreen';
import type { ScreenTable } from '../screenTable';

export const settingsScreens = {
  SettingsHome: { getComponent: () => SettingsHomeScreen },
  ErrorLog: { getComponent: () => ErrorLogScreen },
  About: { getComponent: () => AboutScreen },
  Licences: { getComponent: () => LicencesScreen },
} satisfies ScreenTable;

/** Settings that the tools also link to. */
export const shipScreens = {
  ShipInstruments: { getComponent: () => ShipInstrumentsScreen },
  ShipProfile: { getComponent: () => ShipProfileScreen },
} satisfies ScreenTable;
