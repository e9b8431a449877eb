import { toHttpRequest, type NewTopicInput, type RouteName } from '@live-topic-voting/contract';
import { request } from 'node:http';

/** On node:http, because Jest's phone presets replace fetch. */
export function send(url, { method = 'GET', headers = {}, body = undefined } = {}) {
  return new Promise((resolve, reject) => {
    const payload =
      typeof body === 'object' && !Buffer.isBuffer(body) ? JSON.stringify(body) : body;
    const type = payload === undefined ? {} : { 'content-type': 'application/json' };
    request(url, { method, headers: { ...type, ...headers } }, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('error', reject).on('end', () => {
        const isJson = response.headers['content-type']?.includes('json');
        const isCsv = response.headers['content-type']?.includes('csv');
        resolve({
          status: response.statusCode,
          headers: response.headers,
          text,
          body: isJson ? JSON.parse(text) : isCsv ? text : undefined,
        });
      });
    })
      .on('error', reject)
      .end(payload);
  });
}

export const topicInput = (overrides: Partial<NewTopicInput> = {}) => ({
  title: 'What do you drink in the morning?',
  categoryId: 'food',
  type: 'single',
  options: ['Tea', 'Coffee', 'Juice'],
  durationMinutes: 24 * 60,
  ...overrides,
});

/** One caller of the API: a guest, or a member when given a token. */
export function caller(url: string, { token, user, email } = {}) {
  /** Resolves to `{status, body, headers, text}`, whatever the status. */
  const call = (name: RouteName, input = {}, headers = {}) => {
    const { method, path, file, body = file } = toHttpRequest(name, input);
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    return send(url + path, { method, body, headers: { ...authorization, ...headers } });
  };
  /** Resolves to the body, and throws on a refusal. */
  const ok = async (name: RouteName, input = {}, headers = {}) => {
    const reply = await call(name, input, headers);
    if (reply.status >= 300) throw new Error(`${name} answered ${reply.status} ${reply.text}`);
    return reply.body;
  };
  const ballot = (topic, positions) => ({
    id: topic.id,
    optionIds: positions.map((position) => topic.options[position].id),
  });
  return {
    url,
    token,
    user,
    email,
    call,
    ok,
    publish: (overrides = {}) => ok('POST /topics', topicInput(overrides)),
    vote: (topic, ...positions: number[]) => ok('POST /topics/:id/votes', ballot(topic, positions)),
    tryVote: (topic, ...positions: number[]) =>
      call('POST /topics/:id/votes', ballot(topic, positions)),
    read: ({ id }) => ok('GET /topics/:id', { id }),
    close: ({ id }) => ok('POST /topics/:id/close', { id }),
    save: ({ id }) => ok('POST /saves', { topicId: id }),
    comment: ({ id }, body = 'Tea, every time', parent = undefined) =>
      ok('POST /topics/:id/comments', { id, body, parentId: parent?.id }),
    publishPulse: (overrides = {}) => ok('POST /moderation/pulse', topicInput(overrides)),
    /** `file` is text or a Buffer. Resolves to the reply, whatever the status. */
    importPulse: (file, query = {}) =>
      call('POST /moderation/pulse/import', { file, timeZone: 'UTC', ...query }),
    /** Every item of a paged list. */
    async all(name: RouteName, input = {}) {
      const items = [];
      let cursor;
      do {
        const page = await ok(name, { ...input, cursor });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}

let membersMade = 0;

/** Signs in, and up if need be. `readCode` gives the code that was sent: the stand-in's by default. */
export async function signIn(
  url: string,
  handle = `member${process.pid}_${++membersMade}`,
  readCode = (_email) => '000000',
) {
  const guest = caller(url);
  const email = `${handle}@example.com`;
  await guest.ok('POST /auth/code', { email });
  const verified = await guest.ok('POST /auth/verify', { email, code: await readCode(email) });
  const session = verified.token
    ? verified
    : await guest.ok('POST /auth/signup', { ...verified, handle, birthYear: 2000 });
  return caller(url, { ...session, email });
}

/** Moves the stand-in clock, runs the jobs that fell due and refreshes the rankings. */
export async function advanceClock(url: string, advanceMinutes: number) {
  const reply = await send(`${url}/stand-in/clock`, { method: 'POST', body: { advanceMinutes } });
  if (reply.status >= 300) throw new Error(`The clock answered ${reply.status} ${reply.text}`);
}
