import { openAnchorWatch } from './anchor';
import { openApp, openTab, pressButton } from './app';
import { openVessel } from './lights';
import { openJammingMap, openWindMap } from './map';
import { openPlanner } from './passages';
import { startScenario } from './simulator';
import { openPort, openTools } from './tides';
import { openBookPlot } from './trainers';

async function openByButtons(page, tabName, ...buttonNames) {
  await openApp(page);
  await openTab(page, tabName);
  for (const buttonName of buttonNames) await pressButton(page, buttonName);
}

export function openRadar(page) {
  return openByButtons(page, 'Tools', 'GPS radar');
}

/** Each screen that a picture leads, with the start of that picture's description. */
export const PICTURE_SCREENS = [
  {
    name: 'vessel',
    pictureName: /^You see/,
    async open(page) {
      await openApp(page);
      await openVessel(page, 'Power-driven, 50 m or more');
    },
  },
  { name: 'radar', pictureName: /^Radar picture/, open: openRadar },
  {
    name: 'bridge',
    pictureName: /^View from the bridge/,
    open: page => startScenario(page, /^Head-on/, 'Closing at over 40 knots'),
  },
  { name: 'anchor', pictureName: /^Alarm circle/, open: openAnchorWatch },
  { name: 'wind', pictureName: /^Forecast map: Wind/, open: openWindMap },
  { name: 'jamming', pictureName: /^Map of satellite/, open: openJammingMap },
  {
    name: 'passage',
    pictureName: /^Map of the route/,
    async open(page) {
      await openPlanner(page);
      await pressButton(page, 'New passage');
    },
  },
  {
    name: 'buoy',
    pictureName: /cones/i,
    open: page => openByButtons(page, 'Study', 'IALA A and B', 'South cardinal'),
  },
  {
    name: 'shape',
    pictureName: /diamond/i,
    open: page => openByButtons(page, 'Study', /^Day shapes/, 'Restricted in ability'),
  },
  {
    name: 'tide',
    pictureName: /^Tide curve/,
    async open(page) {
      await openTools(page);
      await pressButton(page, 'Tide ports');
      await openPort(page, 'Muscat');
    },
  },
  {
    name: 'plotting',
    pictureName: /^A north-up radar plot/,
    async open(page) {
      await openApp(page);
      await openBookPlot(page);
    },
  },
  {
    name: 'sky-plot',
    pictureName: /^Sky plot/,
    open: page => openByButtons(page, 'Tools', 'GNSS scan'),
  },
];
