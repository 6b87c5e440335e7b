/**
 * A minimal client of our API for seeds, tests and benchmarks. Every method resolves with
 * `{status, headers, body}`; `body` is parsed JSON, text for a page, or a Buffer.
 */
export function createApiClient({ url, token }) {
  async function sendRequest(method, path, body, headers) {
    const response = await fetch(`${url}${path}`, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  return {
    url,
    token,
    get: (path, headers) => sendRequest('GET', path, undefined, headers),
    post: (path, body, headers) => sendRequest('POST', path, body, headers),
    put: (path, body, headers) => sendRequest('PUT', path, body, headers),
    patch: (path, body, headers) => sendRequest('PATCH', path, body, headers),
    delete: (path, body, headers) => sendRequest('DELETE', path, body, headers),
  };
}

async function readBody(response) {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (contentType.includes('json')) return response.json();
  if (contentType.startsWith('text/')) return response.text();
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the body of a 2xx response and throws for any other status. */
export function requireSuccess({ status, body }) {
  if (status < 200 || status >= 300) {
    throw new Error(`Expected HTTP 2xx, received ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

/** Creates an account and returns a client signed in to it, with its `user`. */
export async function signUpUser(url, credentials) {
  const response = await createApiClient({ url }).post('/v1/auth/sign-up', credentials);
  const { token, user } = requireSuccess(response);
  return { ...createApiClient({ url, token }), user };
}
