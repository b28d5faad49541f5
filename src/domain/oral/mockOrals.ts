import type { MockMode, OralTopic } from './oralSession';

interface MockOral {
  durationMinutes: number;
  /** The topic of each card, in order. */
  topics: readonly OralTopic[];
}

const RULES_AND_BUOYAGE: readonly OralTopic[] = [
  'lights',
  'encounters',
  'buoyage',
  'shapes',
  'sounds',
  'lights',
  'encounters',
  'rules',
];

export const MOCK_ORALS: Record<MockMode, MockOral> = {
  mock: { durationMinutes: 20, topics: RULES_AND_BUOYAGE },
  full: {
    durationMinutes: 60,
    topics: [
      'planning',
      'ecdis',
      'radar',
      'compass',
      'compass',
      'weather',
      'watch',
      'watch',
      'pilotage',
      'emergencies',
      'emergencies',
      'distress',
      ...RULES_AND_BUOYAGE,
    ],
  },
};
