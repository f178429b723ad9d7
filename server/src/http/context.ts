import type {OpenAPIHono} from '@hono/zod-openapi';
import type {RequestIdVariables} from 'hono/request-id';

export interface AppEnv {
  /** `userId` is set on the routes that require an access token. */
  Variables: RequestIdVariables & {userId: string};
}

export type App = OpenAPIHono<AppEnv>;
