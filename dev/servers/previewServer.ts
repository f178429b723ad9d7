import type {RequestListener} from 'node:http';
import path from 'node:path';
import {getRequestListener} from '@hono/node-server';
import {serveStatic} from '@hono/node-server/serve-static';
import {Hono} from 'hono';
import {proxy} from 'hono/proxy';
import {PROJECT_DIRECTORY} from '../paths';
import type {PhoneSeed} from '../testing/seedPhone';
import {startHttpServer} from './listen';
import type {RunningServer} from './listen';

const PAGE_FILE = path.join(PROJECT_DIRECTORY, 'dev/preview/index.html');
const ICON_FONT_FILE =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const BUNDLE_PATH_PREFIX = '/dev/preview/main.';

interface PreviewServerOptions {
  port: number;
  /** The target of `/api/*`. The proxy keeps requests same-origin, so the API needs no CORS. */
  api: {url: string; fetch?: typeof fetch};
  serveBundle: RequestListener;
  createSeed?: (name: string) => Promise<PhoneSeed>;
}

function createPageApp({api, createSeed}: PreviewServerOptions): Hono {
  return new Hono()
    .get('/', serveStatic({path: PAGE_FILE}))
    .get('/fonts/MaterialDesignIcons.ttf', serveStatic({path: ICON_FONT_FILE}))
    .get(
      '/fonts/*',
      serveStatic({root: path.join(PROJECT_DIRECTORY, 'assets')}),
    )
    .get('/seeds/:name', async context =>
      createSeed
        ? context.json(await createSeed(context.req.param('name')))
        : context.notFound(),
    )
    .all('/api/*', context => {
      const {pathname, search} = new URL(context.req.url);
      const target = api.url + pathname.slice('/api'.length) + search;
      return proxy(target, {
        raw: context.req.raw,
        customFetch: api.fetch,
      }).catch(() => context.body(null, 502));
    });
}

export function startPreviewServer(
  options: PreviewServerOptions,
): Promise<RunningServer> {
  const servePage = getRequestListener(createPageApp(options).fetch, {
    overrideGlobalObjects: false,
  });
  return startHttpServer((request, response) => {
    const isBundleRequest = request.url?.startsWith(BUNDLE_PATH_PREFIX);
    (isBundleRequest ? options.serveBundle : servePage)(request, response);
  }, options.port);
}
