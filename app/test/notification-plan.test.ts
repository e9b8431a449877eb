import type { MemberNotification } from '@live-topic-voting/contract';
import { planSchedule } from '~/hooks/notifications/plan';

const hour = 3_600_000;
const now = Date.UTC(2027, 0, 10);

function listed(id: string, kind: MemberNotification['kind'], inHours: number, topicId = 'a') {
  const topic = kind === 'pulse' ? null : { id: topicId, title: 'Tea or coffee?' };
  return { id, kind, topic, dueAt: new Date(now + inHours * hour).toISOString() };
}

const hoursOf = ({ wanted }) =>
  wanted.map(({ notification, at }) => [notification.id, (at - now) / hour]);

test('replies that piled up make one notification for each topic, once', () => {
  const replies = [
    listed('1', 'reply', -3),
    listed('2', 'reply', -2, 'b'),
    listed('3', 'reply', -1),
  ];
  const plan = planSchedule([], replies, now);
  expect(hoursOf(plan)).toEqual([
    ['2', 0],
    ['3', 0],
  ]);
  expect(planSchedule(plan.ledger, replies, now + hour).wanted).toEqual([]);
});

test('one that fell due while the app was closed is not shown again or cancelled', () => {
  const notices = [listed('1', 'closing', 2)];
  const { ledger } = planSchedule([], notices, now);
  for (const stillListed of [notices, []])
    expect(planSchedule(ledger, stillListed, now + 3 * hour)).toMatchObject({
      wanted: [],
      cancelled: [],
    });
});

test('a clock corrected backwards does not bring a shown one back', () => {
  const notices = [listed('1', 'pulse', 0)];
  const { ledger } = planSchedule([], notices, now);
  expect(planSchedule(ledger, notices, now - hour).wanted).toEqual([]);
});

test('a Pulse that is moved keeps one place, and one withdrawn does not delay the next', () => {
  const { ledger } = planSchedule([], [listed('1', 'pulse', 5)], now);
  expect(hoursOf(planSchedule(ledger, [listed('1', 'pulse', 8)], now))).toEqual([['1', 8]]);

  const replaced = planSchedule(ledger, [listed('2', 'pulse', 6)], now);
  expect(replaced.cancelled).toEqual(['1']);
  expect(hoursOf(replaced)).toEqual([['2', 6]]);
});

test('what was shown is forgotten once the server can no longer list it', () => {
  const { ledger } = planSchedule([], [listed('1', 'pulse', 0)], now);
  expect(planSchedule(ledger, [], now + 30 * 24 * hour).ledger).toHaveLength(1);
  expect(planSchedule(ledger, [], now + 40 * 24 * hour).ledger).toEqual([]);
});
