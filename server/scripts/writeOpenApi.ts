import {writeFileSync} from 'node:fs';
import {OPENAPI_FILE, renderOpenApiDocument} from './openApiDocument.js';

writeFileSync(OPENAPI_FILE, renderOpenApiDocument());
