import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { KeepAwake } from './KeepAwake';

export const deviceKeepAwake: KeepAwake = {
  setEnabled: isEnabled => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
};
