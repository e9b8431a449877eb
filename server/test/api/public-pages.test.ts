import { resultsNotice, routes, serverTimeHeader } from '@live-topic-voting/contract';
import { afterAll, expect, test } from 'vitest';
import { send } from '../support/api-client';
import { unknownId } from '../support/replies';
import { startTestServer } from '../support/test-server';

const fingerprint = Array(32).fill('AB').join(':');
const server = await startTestServer({
  env: {
    PUBLIC_URL: 'https://vote.example.org',
    APP_ID: 'org.example.voting',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: fingerprint,
  },
});
afterAll(server.stop);

const get = (path) => send(server.url + path);

test('a shared page has the question, the notice, preview tags and a way into the app', async () => {
  const { id, title } = await (await server.member()).publish();
  const { status, text } = await get(`/t/${id}`);
  expect(status).toBe(200);
  for (const part of [
    `<meta property="og:title" content="${title}">`,
    `<meta property="og:url" content="https://vote.example.org/t/${id}">`,
    `href="livetopicvoting://topic/${id}">Open in app`,
    'Coffee',
    resultsNotice,
  ])
    expect(text).toContain(part);
});

test('a shared page escapes all that a member wrote', async () => {
  const markup = '"></title><script>alert(1)</script>';
  const draft = { title: markup, description: markup, options: [markup, 'Tea & milk'] };
  const { text, headers } = await get(`/t/${(await (await server.member()).publish(draft)).id}`);
  expect(text).not.toContain('<script');
  expect(text).toContain('content="&quot;&gt;&lt;/title&gt;');
  expect(text).toContain('Tea &amp; milk');
  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

test('a closed topic’s page reads "No votes yet" or "percent of participants"', async () => {
  const member = await server.member();
  const ignored = await member.close(await member.publish());
  const multi = await member.close(
    await member.vote(await member.publish({ type: 'multi' }), 0, 1),
  );
  expect((await get(`/t/${ignored.id}`)).text).toContain('No votes yet');
  expect((await get(`/t/${multi.id}`)).text).toMatch(/percent of participants.*100%.*100%.*0%/);
});

test.each([unknownId, 'tea'])('the page of %s reads "Topic unavailable"', async (id) => {
  const { status, text } = await get(`/t/${id}`);
  expect(status).toBe(404);
  expect(text).toContain('Topic unavailable');
});

test('replies and refusals carry the server’s clock', async () => {
  await server.advance(90);
  for (const path of ['/health', '/me']) {
    const aheadMs = Number((await get(path)).headers[serverTimeHeader]) - Date.now();
    expect(Math.round(aheadMs / 60_000)).toBe(90);
  }
});

test('the root leads to the web build', async () => {
  expect((await get('/')).headers.location).toBe('/app/');
});

test('the association files name the operator’s app, for links and passkeys', async () => {
  const apps = ['ABCDE12345.org.example.voting'];
  expect((await get('/.well-known/apple-app-site-association')).body).toEqual({
    applinks: { details: [{ appIDs: apps, components: [{ '/': '/t/*' }] }] },
    webcredentials: { apps },
  });
  expect((await get('/.well-known/assetlinks.json')).body).toMatchObject([
    { target: { package_name: 'org.example.voting', sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test('the OpenAPI document describes each route with its status, and no stand-in', async () => {
  const { paths } = (await get('/openapi.json')).body;
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { responses }]) => [
      `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`,
      Object.keys(responses)
        .map(Number)
        .filter((status) => status < 300),
    ]),
  );
  expect(described.sort()).toEqual(
    Object.entries(routes)
      .map(([name, { status, dryRunStatus }]) => [name, [dryRunStatus ?? [], status].flat()])
      .sort(),
  );
});
