import { SERVER_URL } from '../../config/serverUrl';
import type { ServerTransport } from './ServerTransport';

export const deviceServerTransport: ServerTransport = { baseUrl: SERVER_URL, fetch, WebSocket };
