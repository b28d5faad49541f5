import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/createDeviceServices';

const services = createDeviceServices();

AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));
