import type { ProblemKind } from './problemKinds';

export type ExampleKind = ProblemKind | 'radar-plot';

/** The chapter and English heading of each kind's worked example. */
export const WORKED_EXAMPLES: Record<ExampleKind, readonly [chapterId: string, heading: string]> = {
  'compass-transit': ['charts-compass-error', 'Worked example: compass error by transit'],
  'compass-azimuth': [
    'celestial-star-fixes-and-compass-checks',
    'Worked example: the morning Sun by azimuth',
  ],
  'compass-amplitude': [
    'celestial-star-fixes-and-compass-checks',
    'Worked example: sunrise in the Gulf',
  ],
  'dr-ep': ['charts-dead-reckoning', 'Worked example: where are we?'],
  'course-to-steer': ['charts-dead-reckoning', 'Worked example: holding the track'],
  'set-and-drift': ['charts-dead-reckoning', 'Worked example: finding the set and drift'],
  'running-fix': ['charts-fixing', 'Worked example: one light in the Gulf of Oman'],
  'dipping-range': ['charts-reading-a-chart', 'Worked example: a dipping range'],
  'vertical-angle': ['charts-fixing', 'Worked example: distance by vertical angle'],
  'parallel-sailing': ['charts-the-sailings', 'Worked example: due east in the Gulf of Oman'],
  'plane-sailing': ['charts-the-sailings', 'Worked example: leaving Fujairah'],
  'mercator-sailing': ['charts-the-sailings', 'Worked example: across the Arabian Sea'],
  'great-circle': ['charts-the-sailings', 'Worked example: the southern Indian Ocean'],
  'eta-zones': ['charts-the-sailings', 'Worked example: ETA across time zones'],
  'tide-height': ['weather-tides', 'Worked example: the height at a given time'],
  'tide-time': ['weather-tides', 'Worked example: crossing a bar'],
  'secondary-port': ['weather-tides', 'Worked example: a secondary port'],
  'under-keel': ['handbook-passage-planning', 'Worked example: clearance in a Gulf approach'],
  'overhead-clearance': ['weather-tides', 'Worked example: passing under a bridge'],
  'meridian-altitude': ['celestial-noon-and-polaris', 'Worked example: the noon position'],
  intercept: ['celestial-sight-reduction', 'Worked example: the morning Sun'],
  'radar-plot': ['bridge-plotting-and-arpa', 'Worked example: fog in the Gulf'],
};
