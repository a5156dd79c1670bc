import { buildPath } from '@aste/domain/api/contract';

/** Calls the API over HTTP. `send` returns any response; `call` returns the body and throws unless it succeeded. */
export function createApiClient(origin, defaultHeaders = {}) {
  async function send(contract, { params, body, headers } = {}) {
    const response = await fetch(origin + buildPath(contract, params), {
      method: contract.method,
      headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...defaultHeaders, ...headers },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
  }

  async function call(contract, request) {
    const { status, body } = await send(contract, request);
    if (status >= 400) throw new Error(`${contract.method} ${contract.url} returned ${status}: ${body.detail}`);
    return body;
  }

  return { send, call };
}
