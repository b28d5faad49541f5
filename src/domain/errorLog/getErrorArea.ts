const AREAS_BY_PREFIX = {
  alarm: 'alarm',
  anchor: 'anchor',
  audio: 'audio',
  backup: 'backup',
  challenge: 'challenge',
  dailyForecast: 'notifications',
  feeds: 'downloads',
  instructor: 'instructor',
  interferenceLog: 'sharing',
  location: 'location',
  log: 'log',
  morse: 'sharing',
  notifications: 'notifications',
  passage: 'passage',
  radar: 'radar',
  shipData: 'shipData',
  storage: 'storage',
  studyReminder: 'notifications',
  tides: 'tides',
  vhf: 'vhf',
  weather: 'downloads',
} as const;

/** Returns the part of the app that `operation`, such as 'passage.pickFile', belongs to. */
export function getErrorArea(operation: string) {
  const entries = Object.entries(AREAS_BY_PREFIX);
  return entries.find(([prefix]) => operation.startsWith(`${prefix}.`))?.[1] ?? 'app';
}
