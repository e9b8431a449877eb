import {
  refusalSchema,
  routes,
  toHttpRequest,
  type ReplyOf,
  type RequestOf,
  type Route,
  type RouteName,
} from '@live-topic-voting/contract';

export class RefusedCall extends Error {
  constructor(
    name: RouteName,
    readonly status: number,
    /** Unset when the reply did not come from the API, but from a proxy, say. */
    readonly refusal?: { code: string; message: string },
  ) {
    super(`${name} answered ${status}${refusal ? `: ${refusal.message}` : ''}`);
  }
}

const patienceMs = 30_000;

/** One caller of the API from Node: a guest, or a member when given a token. */
export class ApiClient {
  constructor(
    readonly url: string,
    readonly token?: string,
  ) {}

  /** Resolves to the reply once the contract's schema has checked it, and throws a refusal. */
  async call<Name extends RouteName>(name: Name, input: RequestOf<Name>): Promise<ReplyOf<Name>> {
    const { method, path, body, file } = toHttpRequest(name, input);
    const response = await fetch(new URL(path, this.url), {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
      },
      body: file ?? (body && JSON.stringify(body)),
      signal: AbortSignal.timeout(patienceMs),
    });
    const reply: unknown = response.headers.get('content-type')?.includes('json')
      ? await response.json()
      : await response.text();
    if (!response.ok)
      throw new RefusedCall(name, response.status, refusalSchema.safeParse(reply).data?.error);
    const { output }: Route = routes[name];
    return output?.parse(reply) as ReplyOf<Name>;
  }
}
