/** The id of the topic `Thumbnail` that stands for each category. */
export const CATEGORY_TOPICS = {
  steering: 'rules',
  lights: 'lights',
  sounds: 'sounds',
  general: 'glossary',
  buoyage: 'buoys',
  flags: 'flags',
  distress: 'distress',
  navigation: 'glossary',
} as const;
