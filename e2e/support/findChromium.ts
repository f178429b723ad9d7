import {existsSync} from 'node:fs';
import path from 'node:path';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_FILES = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const commandFiles = COMMAND_NAMES.flatMap(name =>
    PATH.split(path.delimiter).map(directory => path.join(directory, name)),
  );
  const file =
    CHROMIUM_PATH ?? [...commandFiles, ...MACOS_FILES].find(existsSync);
  if (!file) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return file;
}
