import { routes, type RequestOf, type RouteName } from '.';

export interface HttpRequest {
  method: string;
  /** With its query. */
  path: string;
  body?: Record<string, unknown>;
  /** Sent as it is, in place of a JSON body. */
  file?: ArrayBuffer | string;
}

/** Spreads a route's input over its path, and its query or body. */
export function toHttpRequest<Name extends RouteName>(
  name: Name,
  input: RequestOf<Name>,
): HttpRequest {
  const [method = '', pattern = ''] = name.split(' ');
  const fields = new Map<string, unknown>(Object.entries(input));
  const path = pattern.replace(/:(\w+)/g, (_, parameter: string) => {
    const value = fields.get(parameter);
    fields.delete(parameter);
    return encodeURIComponent(String(value));
  });
  if ((method === 'POST' || method === 'PUT') && !('upload' in (routes[name] ?? {})))
    return { method, path, body: Object.fromEntries(fields) };

  const file = fields.get('file') as HttpRequest['file'];
  fields.delete('file');
  const given = [...fields].filter(([, value]) => value !== undefined && value !== null);
  const query = new URLSearchParams(
    given.map(([key, value]): [string, string] => [key, String(value)]),
  ).toString();
  return { method, path: query ? `${path}?${query}` : path, file };
}
