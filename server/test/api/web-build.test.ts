import { readFileSync, statSync } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { webBuildFolder } from '~/bundled-paths';
import { send } from '../support/api-client';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

const [, script] = /src="\/app([^"]+\.js)"/.exec((await send(`${server.url}/app/`)).text);
const scriptUrl = `${server.url}/app${script}`;

test.each([
  ['gzip, deflate, br', 'br', '.br'],
  ['gzip', 'gzip', '.gz'],
  ['identity', null, ''],
])('a browser that accepts %s is sent the file that the build made', async (accepts, sent, end) => {
  const reply = await fetch(scriptUrl, { headers: { 'accept-encoding': accepts } });
  expect(reply.headers.get('content-encoding')).toBe(sent);
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'content-length': String(statSync(webBuildFolder + script + end).size),
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
    vary: 'Accept-Encoding',
  });
  expect((await reply.text()) === readFileSync(webBuildFolder + script, 'utf8')).toBe(true);
});

test('a missing file, a broken path and a range past the end get readable refusals', async () => {
  for (const name of ['gone.js', '%zz.js'])
    expect((await send(`${server.url}/app/_expo/${name}`)).status).toBe(404);
  const headers = { 'accept-encoding': 'br', range: 'bytes=999999999-' };
  expect((await send(scriptUrl, { headers })).headers).not.toHaveProperty('content-encoding');
});
