export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8080);
export const DEV_SERVER_PORT = Number(process.env.PORT ?? 3000);
