jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Skia has no native bindings here. Its drawing functions are tested through CanvasKit.
jest.mock('@shopify/react-native-skia', () => {
  const Skia = new Proxy(() => {}, { get: () => Skia, apply: () => Skia });
  const loadData = () => new Promise(() => {});
  return { Skia, loadData, Canvas: () => null, SkiaPictureView: () => null };
});
jest.mock('../../generated/fonts/IBMPlexSansArabic-Regular.ttf', () => 1);
jest.mock('../../generated/fonts/IBMPlexSansArabic-SemiBold.ttf', () => 2);

// The stack navigator and react-native-modal read this deprecated export, which warns once.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void require('react-native').InteractionManager;
warnSpy.mockRestore();
