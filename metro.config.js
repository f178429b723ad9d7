const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** Directories that no bundle imports from, so Metro need not crawl or watch them. */
const UNWATCHED_DIRECTORIES = [
  'android',
  'dist',
  'ios',
  'playwright-report',
  'screenshots',
  'server',
  'test-results',
];

function matchDirectory(name) {
  const directory = path.join(__dirname, name);
  return new RegExp(`^${directory.replace(/\W/g, '\\$&')}($|[/\\\\])`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so each value needs its own transform cache.
  cacheVersion: `api-url:${process.env.PELLETRY_API_URL ?? ''}`,
  resolver: {blockList: UNWATCHED_DIRECTORIES.map(matchDirectory)},
});
