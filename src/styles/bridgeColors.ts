/** Own ship as seen from the bridge. */
export const DECK_COLORS = {
  day: {
    deck: '#8C4A3C',
    planking: '#C9A877',
    hatch: '#3E6C5E',
    hatchSide: '#2A4D43',
    rail: '#EEF2F6',
    wake: '#E8F5FF',
  },
  night: {
    deck: '#141D31',
    planking: '#19243B',
    hatch: '#1E2B45',
    hatchSide: '#0D1526',
    rail: '#33466A',
    wake: '#22365C',
  },
};

export const FOG_COLORS = { sky: '#C3CBD2', horizon: '#D5DBE0', sea: '#6F8796' };

export const BINOCULAR_MASK_COLOR = '#02040A';
