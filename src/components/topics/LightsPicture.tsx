import { Path } from 'react-native-svg';
import type { Light } from '../../domain/lights/light';
import { MATERIAL_COLORS } from '../../styles/vesselColors';
import { SignalScene } from '../diagrams/SignalScene';
import { LightsGroup } from '../lights/LightsGroup';
import { PICTURE_SIZE } from './pictureSize';

const SILHOUETTE_PATH =
  'M24 51H40V36H45V31H51.3V14H52.7V31H62V36H66V51H72V46H90V51H93V46H108V51H113.3V27H114.7V51H122L125 48H140L130 64H28Z';

const MASTHEAD_LIGHT = {
  kind: 'masthead',
  color: 'white',
  arcStartDeg: 247.5,
  arcEndDeg: 112.5,
  rangeNm: 6,
  starboardM: 0,
} as const;

const LIGHTS: Light[] = [
  { ...MASTHEAD_LIGHT, forwardM: 34, heightM: 33 },
  { ...MASTHEAD_LIGHT, forwardM: -28, heightM: 46 },
  {
    kind: 'starboardSidelight',
    color: 'green',
    arcStartDeg: 0,
    arcEndDeg: 112.5,
    rangeNm: 3,
    forwardM: -19,
    starboardM: 10,
    heightM: 19,
  },
];

/** A power-driven vessel from its starboard beam. */
export function LightsPicture() {
  return (
    <SignalScene isThumbnail isNight height={PICTURE_SIZE.height} description="">
      <Path d={SILHOUETTE_PATH} fill={MATERIAL_COLORS.white.night} />
      <LightsGroup
        vessel={{ lights: LIGHTS }}
        bearingDeg={90}
        placement={{ x: 80, y: 60, unitsPerM: 1 }}
        lampRadius={2.8}
      />
    </SignalScene>
  );
}
