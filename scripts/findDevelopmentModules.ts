import path from 'node:path';

const DEVELOPMENT_PATHS = [
  /^(dev|e2e|server)\//,
  /(^|\/)node_modules\/(react-native-web|react-dom)\//,
];

/** Returns those of a source map's `sources` that no release bundle may contain. */
export function findDevelopmentModules(
  sources: string[],
  projectDirectory: string,
): string[] {
  return sources
    .map(source =>
      path.relative(projectDirectory, source).replaceAll(path.sep, '/'),
    )
    .filter(source => DEVELOPMENT_PATHS.some(pattern => pattern.test(source)));
}
