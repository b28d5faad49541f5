/** A hull seen from above, bow up and centred on the origin. */
export const HULL_PATH =
  'M0 -22C5 -16 8 -10 8 -3V20Q8 22 6 22H-6Q-8 22 -8 20V-3C-8 -10 -5 -16 0 -22Z';
export const HULL_LENGTH = 44;
