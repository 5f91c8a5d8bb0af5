export const HOST = "127.0.0.1";
export const PORT = Number(process.env.PORT ?? 8080);
export const PREVIEW_URL = `http://${HOST}:${PORT}`;
/** The script that page/frame.html loads. */
export const BUNDLE_URL = `${PREVIEW_URL}/dev/main.bundle?platform=web&dev=true`;
