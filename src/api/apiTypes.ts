import type {components, paths} from './schema';

export type Schemas = components['schemas'];

type Method = 'get' | 'post' | 'put' | 'delete';
type Json<Body> = {content: {'application/json': Body}};

export type ApiPath = keyof paths;

/** The methods that `Path` declares. */
export type ApiMethod<Path extends ApiPath> = {
  [Name in Method]: paths[Path][Name] extends {responses: object}
    ? Name
    : never;
}[Method];

export interface RequestParts<Operation> {
  /** Replaces `{id}` in the path. */
  id?: string;
  query?: Operation extends {parameters: {query?: infer Query}} ? Query : never;
  body?: Operation extends {requestBody: Json<infer Body>} ? Body : never;
}

export type ResponseBody<Operation> = Operation extends {
  responses: {200: Json<infer Body>} | {202: Json<infer Body>};
}
  ? Body
  : undefined;

/** Sends one request of the OpenAPI file. Rejects with `ApiFailure`. */
export type SendRequest = <Path extends ApiPath, Name extends ApiMethod<Path>>(
  method: Name,
  path: Path,
  parts: RequestParts<paths[Path][Name]>,
  accessToken?: string,
) => Promise<ResponseBody<paths[Path][Name]>>;
