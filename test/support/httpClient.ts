/** `route` is a method and a path, such as `GET /documents`. A `body` is sent as JSON unless it is a form. */
export async function sendRequest(
  baseUrl: string,
  route: string,
  body?: unknown,
  accessToken?: string,
) {
  const [method, path] = route.split(' ');
  const isJsonRequest = body !== undefined && !(body instanceof FormData);
  const response = await fetch(baseUrl + path, {
    method,
    headers: {
      // The built server refuses plain HTTP unless a trusted proxy vouches for TLS.
      'X-Forwarded-Proto': 'https',
      ...(isJsonRequest && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body instanceof FormData ? body : JSON.stringify(body),
  });
  const { status, headers } = response;
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJsonResponse = headers.get('Content-Type')?.startsWith('application/json');
  return {
    status,
    headers,
    bytes,
    body: isJsonResponse ? JSON.parse(bytes.toString()) : undefined,
  };
}

export function createFileForm(bytes: Uint8Array | string, fileName = 'page', type = '') {
  const form = new FormData();
  form.append('file', new Blob([Buffer.from(bytes)], { type }), fileName);
  return form;
}
