// What a refusal, a double tap and an ended sign-in do to each write. The rows are under `writes/`.
import './support/swipeable';
import { refusals, routes } from '@live-topic-voting/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expectGone, expectShown, signInOnScreen, withServer } from './support/app';
import { settled } from './support/write-rows';

const server = withServer();

const tables = readdirSync(join(__dirname, 'writes')).map((name) => require(`./writes/${name}`));
const rows = tables.flatMap(({ rows: own }) => own);
/** Writes that no tap asks for, each with the test file that covers it. */
const unprompted = Object.assign({}, ...tables.map((table) => table.unprompted));

const named = (some) => some.map((row) => [[row.route, row.from].filter(Boolean).join(', '), row]);

/** Opens the row's screen, and counts the calls that the server accepts from then on. */
async function open({ route, as, open: openScreen }) {
  const me = as === 'guest' ? undefined : await server.member(as);
  const reach = await openScreen({ me, server });
  const link = server.link();
  const before = link.callsTo(route).length;
  return { me, link, reach, sent: () => link.callsTo(route).length - before };
}

test('every write of the route table that the app makes has a row', () => {
  const source = join(__dirname, '../src');
  const code = readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(join(source, name), 'utf8'))
    .join('\n');
  // A name that is put together in the code would escape the search.
  expect(code.match(/`(POST|PUT|DELETE) \/.*/g)).toBeNull();
  const made = Object.keys(routes).filter(
    (name) => !name.startsWith('GET ') && code.includes(`'${name}'`),
  );
  const covered = new Set([...rows.map(({ route }) => route), ...Object.keys(unprompted)]);
  expect([...covered].sort()).toEqual(made.sort());
});

test.each(named(rows))('%s: a refusal is shown, and a double tap sends once', async (_, row) => {
  const { link, reach, sent } = await open(row);
  link.refuseNext(row.route, 'too_many_attempts');
  (await reach())();
  await expectShown(refusals.too_many_attempts.message);
  await settled();

  const tap = await reach();
  const statuses = [];
  link.interceptNext(row.route, async (forward) => {
    const reply = await forward();
    statuses.push(reply.status);
    return reply;
  });
  tap();
  tap();
  await waitFor(() => expect(statuses).toEqual([routes[row.route].status]));
  await settled();
  expect(sent()).toBe(2);
});

test.each(named(rows.filter(({ as }) => as !== 'guest')))(
  '%s: after an ended sign-in it is made, or comes back unsent',
  async (_, row) => {
    const { me, link, reach, sent } = await open(row);
    link.interceptNext(row.route, (forward) => me.ok('POST /auth/signout').then(forward));
    (await reach())();
    await expectShown('You were signed out. Sign in to carry on');

    const accepted = link.holdNextReply(row.route);
    accepted.release();
    await signInOnScreen(me);
    if (!row.resumes) {
      await settled();
      expect(sent()).toBe(1);
      (await reach())();
    }
    await accepted.answered;
    await settled();

    const [refused, again] = link.callsTo(row.route).slice(-2);
    expect(sent()).toBe(2);
    if (!row.differs) expect(again).toEqual(refused);
    await expectGone('You were signed out. Sign in to carry on');
    expect(screen.queryByText(refusals.sign_in_required.message)).toBeNull();
  },
);
