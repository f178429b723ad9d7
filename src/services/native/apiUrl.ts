import {NativeModules} from 'react-native';

const DEVELOPMENT_API_PORT = 3000;

/**
 * Returns the URL of the API on the computer that serves the bundle. Metro's
 * host is reachable from a simulator, an emulator and a phone alike.
 */
export function getDevelopmentApiUrl(
  bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL,
): string {
  // A bundle that is embedded in the app has a file URL, which has no host.
  const host = new URL(bundleUrl).hostname || 'localhost';
  return `http://${host}:${DEVELOPMENT_API_PORT}`;
}
