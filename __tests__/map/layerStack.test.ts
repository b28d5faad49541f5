import { panViewport } from '../../src/domain/map/viewport';
import { drawLayers, redrawLayer, setLayer } from '../../src/map/layerStack';
import { copyToUiRuntime, createViewport, loadSkiaApi, renderScene } from '../support/skia';

const CENTER = { lat: 26, lon: 54 };
const VIEWPORT = createViewport(CENTER, 2 ** -13);
let skia;
let stack;
let drawnColors;

function drawColor({ canvas }, color) {
  drawnColors.push(color);
  canvas.drawColor(skia.Color(color));
}

function renderStack(viewport = VIEWPORT) {
  drawnColors = [];
  return renderScene(skia, viewport, drawLayers, stack.get()).getColorAt(CENTER);
}

beforeAll(async () => {
  skia = await loadSkiaApi();
});

beforeEach(() => {
  let entries = {};
  stack = { get: () => entries, set: value => (entries = value) };
  copyToUiRuntime(setLayer)(stack, 'route', { scene: '#FF0000', drawScene: drawColor });
  copyToUiRuntime(setLayer)(stack, 'land', { scene: '#00FF00', drawScene: drawColor });
  renderStack();
});

test('the route is above land that was added later', () => {
  expect(renderStack()).toBe('#FF0000FF');
});

test('a removed layer uncovers the one below', () => {
  copyToUiRuntime(setLayer)(stack, 'route');
  expect(renderStack()).toBe('#00FF00FF');
});

test('redrawLayer leaves the other layers cached', () => {
  copyToUiRuntime(redrawLayer)(stack, 'land');
  renderStack();
  expect(drawnColors).toEqual(['#00FF00']);
});

test('a pan draws every layer again', () => {
  renderStack(panViewport(VIEWPORT, { x: 1, y: 0 }));
  expect(drawnColors).toEqual(['#00FF00', '#FF0000']);
});
