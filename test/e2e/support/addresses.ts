export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8190);
export const SERVER_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;
