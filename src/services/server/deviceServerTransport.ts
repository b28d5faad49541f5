import './messageEventPolyfill';
import { NativeModules } from 'react-native';
import { serverUrl } from '../../../app.json';
import { resolveServerUrl } from '../../config/serverUrl';
import type { ServerTransport } from './ServerTransport';

const debugBundleUrl: string | null = __DEV__
  ? NativeModules.SourceCode.getConstants().scriptURL
  : null;

export const deviceServerTransport: ServerTransport = {
  baseUrl: resolveServerUrl(serverUrl, debugBundleUrl),
  fetch,
  WebSocket,
};
