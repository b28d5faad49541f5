import { serverUrl } from '../../app.json';

export const SERVER_URL: string | null = serverUrl;
