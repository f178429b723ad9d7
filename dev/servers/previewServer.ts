import type {RequestListener} from 'node:http';
import path from 'node:path';
import {getRequestListener} from '@hono/node-server';
import {serveStatic} from '@hono/node-server/serve-static';
import {Hono} from 'hono';
import {proxy} from 'hono/proxy';
import {PROJECT_DIRECTORY} from '../paths';
import {startHttpServer} from './listen';
import type {RunningServer} from './listen';

const PAGE_FILE = path.join(PROJECT_DIRECTORY, 'dev/preview/index.html');
const ICON_FONT_FILE =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const BUNDLE_PATH_PREFIX = '/dev/preview/main.';

interface PreviewServerOptions {
  port: number;
  /** The target of `/api/*`. The proxy keeps requests same-origin, so the API needs no CORS. */
  apiUrl: string;
  serveBundle: RequestListener;
}

function createPageApp(apiUrl: string): Hono {
  return new Hono()
    .get('/', serveStatic({path: PAGE_FILE}))
    .get('/fonts/MaterialDesignIcons.ttf', serveStatic({path: ICON_FONT_FILE}))
    .get(
      '/fonts/*',
      serveStatic({root: path.join(PROJECT_DIRECTORY, 'assets')}),
    )
    .all('/api/*', async context => {
      const {pathname, search} = new URL(context.req.url);
      const target = apiUrl + pathname.slice('/api'.length) + search;
      return proxy(target, context.req).catch(() => context.body(null, 502));
    });
}

export function startPreviewServer({
  port,
  apiUrl,
  serveBundle,
}: PreviewServerOptions): Promise<RunningServer> {
  const servePage = getRequestListener(createPageApp(apiUrl).fetch);
  return startHttpServer((request, response) => {
    const isBundleRequest = request.url?.startsWith(BUNDLE_PATH_PREFIX);
    (isBundleRequest ? serveBundle : servePage)(request, response);
  }, port);
}
