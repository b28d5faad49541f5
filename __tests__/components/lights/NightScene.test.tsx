import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { vesselCatalog } from '../../../src/catalog/vessels';
import { NightScene } from '../../../src/components/lights/NightScene';
import { SCENE_FRAME } from '../../../src/components/lights/sceneFrame';
import { fitVessel, getCanvasPoint } from '../../../src/components/lights/vesselPlacement';
import { projectLights } from '../../../src/domain/lights/getVisibleLights';
import { NAVIGATION_LIGHT_COLORS } from '../../../src/styles/vesselColors';

function listSvgLamps() {
  return screen
    .UNSAFE_getAllByType(Path)
    .filter(path => path.props.testID?.startsWith('lamp-'))
    .map(({ props: { fill, transform } }) => ({ fill, x: transform[4], y: transform[5] }));
}

test.each([0, 60, 150, 290])(
  'from %i°, the SVG has each light in its position and colour',
  bearingDeg => {
    for (const vessel of vesselCatalog.listAll()) {
      const placement = fitVessel(vessel, bearingDeg, SCENE_FRAME);
      const expectedLamps = projectLights(vessel, bearingDeg).map(point => ({
        fill: NAVIGATION_LIGHT_COLORS[point.light.color],
        ...getCanvasPoint(point, placement),
      }));

      render(<NightScene vessel={vessel} bearingDeg={bearingDeg} isHullHidden />);

      expect({ [vessel.id]: listSvgLamps() }).toEqual({ [vessel.id]: expectedLamps });
      screen.unmount();
    }
  },
);
