/** Callers assert on the body, so it has the unchecked type that `JSON.parse` returns. */
export type JsonBody = ReturnType<typeof JSON.parse>

export interface ApiResponse {
  status: number
  body: JsonBody
}

export interface ApiClient {
  token?: string
  get: (path: string) => Promise<ApiResponse>
  post: (path: string, body?: object) => Promise<ApiResponse>
  put: (path: string, body: object) => Promise<ApiResponse>
  patch: (path: string, body: object) => Promise<ApiResponse>
  delete: (path: string) => Promise<ApiResponse>
}

/** A `FormData` body is sent as multipart, and any other as JSON. A response that is not JSON gives its text. */
export function createApiClient(server: { url: string }, token?: string): ApiClient {
  async function sendRequest(method: string, path: string, body?: object): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData)
    const response = await fetch(server.url + path, {
      method,
      headers: { ...token && { Authorization: `Bearer ${token}` }, ...isJson && { 'Content-Type': 'application/json' } },
      body: body instanceof FormData ? body : JSON.stringify(body),
    })
    const hasJsonBody = response.headers.get('Content-Type')?.includes('json')
    return { status: response.status, body: hasJsonBody ? await response.json() : await response.text() }
  }

  return {
    token,
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  }
}

/** For set-up steps: returns the body, or throws with the server's error. */
export async function requireSuccess(request: Promise<ApiResponse>): Promise<JsonBody> {
  const { status, body } = await request
  if (status >= 400) {
    throw new Error(`Request failed with HTTP status ${status}: ${JSON.stringify(body)}`)
  }
  return body
}

/** Restores the methods of every API client inside a value that has crossed a process boundary as JSON. */
export function reviveApiClients(server: { url: string }, value: unknown = null): JsonBody {
  return JSON.parse(JSON.stringify(value), (_key, item) => item?.token ? { ...item, ...createApiClient(server, item.token) } : item)
}
