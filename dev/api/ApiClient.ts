export interface ApiResponse<Body> {
  status: number;
  body: Body;
}

/** A plain HTTP client for seeding and for tests, independent of the app's own. */
export class ApiClient {
  constructor(
    private readonly baseUrl: string,
    private readonly sendRequest: typeof fetch = fetch,
    private readonly headers: Record<string, string> = {},
  ) {}

  withToken(accessToken: string): ApiClient {
    return new ApiClient(this.baseUrl, this.sendRequest, {
      ...this.headers,
      Authorization: `Bearer ${accessToken}`,
    });
  }

  /** Resolves for any status. `body` is null when the response is not JSON. */
  async send<Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<ApiResponse<Body>> {
    const response = await this.sendRequest(this.baseUrl + path, {
      method,
      headers: {...this.headers, 'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      body: await response.json().catch(() => null),
    };
  }

  /** Resolves to the response body, and rejects unless the status is 2xx. */
  async call<Body>(method: string, path: string, body?: object): Promise<Body> {
    const response = await this.send<Body>(method, path, body);
    if (response.status >= 300) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  }
}
