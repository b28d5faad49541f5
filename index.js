import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/createDeviceServices';
import { registerNotificationHandlers } from './src/services/notifications/deviceNotificationEvents';
import { openAppStore } from './src/store/openAppStore';

const services = createDeviceServices();
// The store outlives React: Android unmounts the app with its activity, and keeps JavaScript running.
const storePromise = openAppStore(services);

registerNotificationHandlers(() => storePromise);
AppRegistry.registerComponent(appName, () => () => createElement(App, { services, storePromise }));
