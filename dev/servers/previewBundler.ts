import type {RequestListener} from 'node:http';
import path from 'node:path';
import * as Metro from 'metro';
import {PROJECT_DIRECTORY} from '../paths';

const ENTRY_FILE = 'dev/preview/main.tsx';

function loadConfig(): ReturnType<typeof Metro.loadConfig> {
  return Metro.loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'dev/preview/metro.config.js'),
  });
}

/** Watches the source and serves a development bundle, so a page reload shows each edit. */
export async function startPreviewBundler(): Promise<RequestListener> {
  const {middleware} = await Metro.createConnectMiddleware(await loadConfig());
  return middleware as RequestListener;
}

/** Builds the bundle once, with React in production mode. */
export async function buildPreviewBundle(): Promise<string> {
  const {code} = await Metro.runBuild(await loadConfig(), {
    entry: ENTRY_FILE,
    platform: 'web',
    minify: false,
  });
  return code;
}
