import { buildPath } from '@aste/domain/api/contract';

/** Calls the API over HTTP. `send` returns any response; `call` returns the body and throws unless it succeeded. */
export function createApiClient(origin, defaultHeaders = {}) {
  async function send(contract, { params, querystring, body, headers } = {}) {
    const fileType = contract.schema?.consumes?.[0];
    const query = querystring ? `?${new URLSearchParams(querystring)}` : '';
    const response = await fetch(origin + buildPath(contract, params) + query, {
      method: contract.method,
      headers: {
        ...(body !== undefined && { 'content-type': fileType ?? 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
      body: fileType ? body : JSON.stringify(body),
    });
    // Unlike response.text(), this keeps a byte order mark.
    const text = Buffer.from(await response.arrayBuffer()).toString();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && text ? JSON.parse(text) : text || undefined,
    };
  }

  async function call(contract, request) {
    const { status, body } = await send(contract, request);
    if (status >= 400) throw new Error(`${contract.method} ${contract.url} returned ${status}: ${body.detail}`);
    return body;
  }

  return { send, call };
}
