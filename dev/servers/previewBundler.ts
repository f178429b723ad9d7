import type {RequestListener} from 'node:http';
import path from 'node:path';
import * as Metro from 'metro';
import {PROJECT_DIRECTORY} from '../paths';

const ENTRY_FILE = 'dev/preview/main.tsx';

export interface PreviewBundler {
  serveBundle: RequestListener;
  stop(): Promise<void>;
}

function loadConfig(): ReturnType<typeof Metro.loadConfig> {
  return Metro.loadConfig({
    config: path.join(PROJECT_DIRECTORY, 'dev/preview/metro.config.js'),
  });
}

/** Watches the source and serves a development bundle, so a page reload shows each edit. */
export async function startPreviewBundler(): Promise<PreviewBundler> {
  const {middleware, end} = await Metro.createConnectMiddleware(
    await loadConfig(),
  );
  return {serveBundle: middleware as RequestListener, stop: end};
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
