const DEV_API_PORT = 8080;

/** The development server runs on the computer that serves the bundle. */
export function getDevApiUrl(bundlerHostname: string): string {
  return `http://${bundlerHostname}:${DEV_API_PORT}`;
}
