import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {findDevelopmentModules} from './findDevelopmentModules';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** The `.invalid` domain never resolves. Xcode and Gradle make their own bundles, without this default. */
const COMPILE_CHECK_API_URL = 'https://api.pelletry.invalid';

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runMetro(platform: string, bundlePath: string): void {
  const options = {
    '--platform': platform,
    '--entry-file': 'index.js',
    '--dev': 'false',
    // As in the native builds: Hermes bytecode gains nothing from minification.
    '--minify': 'false',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
    '--assets-dest': path.dirname(bundlePath),
  };
  execFileSync(
    process.execPath,
    [
      require.resolve('react-native/cli.js'),
      'bundle',
      ...Object.entries(options).flat(),
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {PELLETRY_API_URL: COMPILE_CHECK_API_URL, ...process.env},
      stdio: 'inherit',
    },
  );
}

function checkSourceMap(sourceMapPath: string): void {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modules = findDevelopmentModules(sources, PROJECT_DIRECTORY);
  if (modules.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development modules:\n${modules.join('\n')}`,
    );
  }
}

function runHermesc(bundlePath: string, bytecodePath: string): void {
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`,
  );
  execFileSync(
    hermescPath,
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    {stdio: 'inherit'},
  );
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.js');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');

  rmSync(outputDirectory, {recursive: true, force: true});
  mkdirSync(outputDirectory, {recursive: true});
  runMetro(platform, bundlePath);
  checkSourceMap(`${bundlePath}.map`);
  runHermesc(bundlePath, bytecodePath);

  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(`dist/${platform}/index.hbc: ${megabytes} MB`);
}
