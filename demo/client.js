/** An answer that was not the one a script counted on. */
export class UnexpectedAnswer extends Error {}

/**
 * Calls the HTTP API as one user. `get`, `post`, `patch`, `put` and `delete` give the body and
 * throw unless the answer is 2xx; `send` gives `{status, body, headers}` whatever it is.
 */
export function createClient(url, token) {
  async function send(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      redirect: 'manual',
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const hasJson = text && response.headers.get('Content-Type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: hasJson ? JSON.parse(text) : text,
    };
  }

  const succeeding = (method) => async (path, body) => {
    const answer = await send(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new UnexpectedAnswer(
      `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`,
    );
  };

  return {
    send,
    get: (path, query) => succeeding('GET')(query ? `${path}?${new URLSearchParams(query)}` : path),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),
  };
}
