/** Each entry gives a trainer its tile on the Quiz tab, its row in Stats and its turn in the plan. */
export const TRAINER_ENTRIES = [
  { trainer: 'simulator', routeName: 'EncounterList', icon: 'ferry' },
  { trainer: 'oral', routeName: 'OralHome', icon: 'account-voice' },
  { trainer: 'problems', routeName: 'ProblemList', icon: 'math-compass' },
  { trainer: 'plotting', routeName: 'RadarPlotting', icon: 'vector-triangle' },
  { trainer: 'lights', routeName: 'LightsDrill', icon: 'lightbulb-on-outline' },
  { trainer: 'signals', routeName: 'SignalsHome', icon: 'flag-outline' },
] as const;
