import { DEFAULT_UNITS } from '../../domain/units/unitPreferences';
import type { Preferences } from './preferencesSchema';

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'en',
  isBilingual: false,
  theme: 'system',
  textScale: 1,
  hasSeenWelcome: false,
  hasSeenToolsNotice: false,
  hasSkippedExamPrompt: false,
  units: DEFAULT_UNITS,
  dailyForecast: { isEnabled: false, time: '06:00', location: null },
  buoyageSystem: 'A',
  morse: {
    output: 'sound',
    wordsPerMinute: { sound: 10, lamp: 3 },
    characterSet: 'letters',
    groupLength: 3,
  },
  radar: {
    rangeNm: 6,
    orientation: 'northUp',
    vectorMode: 'true',
    vectorMinutes: 6,
    cpaLimitNm: 1,
    isApproachAlertEnabled: true,
  },
  reader: { textScale: null, hasSeenInstructorNotice: false },
  shipProfile: { name: null, callSign: null, mmsi: null, personCount: null },
  simulator: { isExamMode: false },
  skyOffsetMinutes: null,
  study: { examId: null, examDate: null, newCardLimit: 20, includesGlossaryCards: false },
  studyReminder: { isEnabled: false, time: '19:00' },
};
