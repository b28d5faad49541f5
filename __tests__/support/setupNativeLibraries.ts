jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The stack navigator and react-native-modal read this deprecated export, which warns once.
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
void require('react-native').InteractionManager;
warnSpy.mockRestore();
