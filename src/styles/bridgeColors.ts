import type { ThemeName } from './colors';

/** Own ship as seen from the bridge. */
export const DECK_COLORS = {
  day: {
    deck: '#A4523C',
    bulwark: '#C9D2DA',
    planking: '#C9A877',
    hatch: '#47805F',
    hatchSide: '#2A4D43',
    rail: '#F7FAFC',
  },
  night: {
    deck: '#111A2E',
    bulwark: '#1A2742',
    planking: '#19243B',
    hatch: '#212F4D',
    hatchSide: '#0A1120',
    rail: '#5E77A8',
  },
  fog: {
    deck: '#8A5E53',
    bulwark: '#A9B3BC',
    planking: '#B3A184',
    hatch: '#587368',
    hatchSide: '#42564F',
    rail: '#DDE3E8',
  },
};

/** `sky` runs from the zenith to the horizon, and `sea` from the horizon to own ship. */
export const SEASCAPE_COLORS = {
  day: {
    sky: ['#1B4F8A', '#4688C4', '#A5CBE6', '#F2E6CC'],
    sea: ['#8FC4BE', '#3E9CA6', '#1F7590', '#14566F'],
    haze: '#F2E6CC',
    cloud: '#FFFFFF',
    crest: '#D6F3F0',
    trough: '#0E4F68',
    foam: '#FFFFFF',
    glare: '#FFF6D8',
  },
  night: {
    sky: ['#03060F', '#08122C', '#142652', '#27406F'],
    sea: ['#15284E', '#0C1934', '#081124', '#060C1A'],
    haze: '#34508A',
    cloud: '#5A74AB',
    crest: '#39548A',
    trough: '#02050D',
    foam: '#4F6BA3',
    glare: '#DCE4F5',
  },
  fog: {
    sky: ['#46535F', '#7D8994', '#B4BDC4', '#C6CDD2'],
    sea: ['#C6CDD2', '#9FAFB7', '#6C8793', '#466471'],
    haze: '#C6CDD2',
    cloud: '#E6EAED',
    crest: '#C3D0D6',
    trough: '#3B5763',
    foam: '#EEF3F5',
    glare: '#E6EAED',
  },
};

/** The binoculars' vignette, and the shade behind the header. */
export const VIEW_SHADE_COLOR = '#02040A';

const standardPlotColors = {
  center: '#11406B',
  edge: '#0A1E38',
  grid: '#4F7FA6',
  scale: '#A9BCD3',
  ownShip: '#FFFFFF',
  ownTrack: '#64B5F6',
  echo: '#5CE1F0',
  danger: '#FF7043',
  trial: '#4ADE94',
};

const nightVisionPlotColors: typeof standardPlotColors = {
  center: '#2A0806',
  edge: '#0C0202',
  grid: '#84231B',
  scale: '#E5483B',
  ownShip: '#FF5A4D',
  ownTrack: '#FF5A4D',
  echo: '#B5362B',
  danger: '#FF7A6B',
  trial: '#FF5A4D',
};

/** The bridge's radar and the debrief's plot. */
export const PLAN_VIEW_COLORS: Record<ThemeName, typeof standardPlotColors> = {
  light: standardPlotColors,
  dark: standardPlotColors,
  night: nightVisionPlotColors,
};
