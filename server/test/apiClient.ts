export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

interface ErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly headers: Record<string, string> = {},
  ) {}

  withHeaders(headers: Record<string, string>): ApiClient {
    return new ApiClient(this.baseUrl, {...this.headers, ...headers});
  }

  withToken(accessToken: string): ApiClient {
    return this.withHeaders({Authorization: `Bearer ${accessToken}`});
  }

  /** Sends a string `body` verbatim, and anything else as JSON. */
  async send<Body = ErrorBody>(
    method: string,
    path: string,
    body?: unknown,
  ): Promise<ApiResponse<Body>> {
    const response = await fetch(this.baseUrl + path, {
      method,
      headers: {'Content-Type': 'application/json', ...this.headers},
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const {status, headers} = response;
    return {status, headers, body: (text ? JSON.parse(text) : null) as Body};
  }

  get<Body = ErrorBody>(path: string): Promise<ApiResponse<Body>> {
    return this.send('GET', path);
  }

  post<Body = ErrorBody>(
    path: string,
    body: unknown,
  ): Promise<ApiResponse<Body>> {
    return this.send('POST', path, body);
  }
}
