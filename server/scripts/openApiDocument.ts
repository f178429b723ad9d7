import {pino} from 'pino';
import {createApp} from '../src/app.js';
import {configSchema} from '../src/config.js';
import {createDependencies} from '../src/dependencies.js';

export const OPENAPI_FILE = new URL('../openapi.json', import.meta.url);

export function renderOpenApiDocument(): string {
  // No request is handled, so these addresses are never contacted.
  const config = configSchema.parse({
    DATABASE_URL: 'postgres://database.invalid',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'no-reply@mail.invalid',
  });
  const app = createApp(createDependencies(config, pino({level: 'silent'})));
  const specification = app.getOpenAPI31Document({
    openapi: '3.1.0',
    info: {title: 'Pelletry API', version: '1.0.0'},
  });
  return `${JSON.stringify(specification, null, 2)}\n`;
}
