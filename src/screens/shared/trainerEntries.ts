export const TRAINER_ENTRIES = [
  { trainer: 'simulator', routeName: 'EncounterList', icon: 'ferry' },
  { trainer: 'oral', routeName: 'OralHome', icon: 'account-voice' },
  { trainer: 'plotting', routeName: 'RadarPlotting', icon: 'vector-triangle' },
] as const;
