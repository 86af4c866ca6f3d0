/** An HTTP client. `call` gives status, headers and body; the verbs give the body and throw unless it is 2xx. */
export class Client {
  constructor(
    public url,
    public token?,
    public user?,
  ) {}

  async call(method, path, body?, headers = {}) {
    const isBytes = body instanceof Uint8Array;
    const response = await fetch(new URL(path, this.url), {
      method,
      body: isBytes || body === undefined ? body : JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && {
          'content-type': isBytes ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json') && bytes.length > 0;
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  /** A client of the same kind and server, for another token or none. */
  as(token?) {
    return new this.constructor(this.url, token);
  }

  async ok(method, path, body?, headers?) {
    const answer = await this.call(method, path, body, headers);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get = (path, headers?) => this.ok('GET', path, undefined, headers);
  post = (path, body?, headers?) => this.ok('POST', path, body, headers);
  put = (path, body?, headers?) => this.ok('PUT', path, body, headers);
  patch = (path, body?, headers?) => this.ok('PATCH', path, body, headers);
  delete = (path, body?) => this.ok('DELETE', path, body);
}
