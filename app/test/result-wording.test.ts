import { i18n, speak } from '~/lib/i18n';
import { timeLeftLabel } from '~/hooks/topics/deadline';
import { spreadLabels, topPairings } from '~/hooks/insights/figures';
import { leadLabel, myShareLabel, resultsOf } from '~/hooks/topics/standing';
import { topicAfter } from './support/topics';

const t = (...words) => i18n.t(...words);

beforeEach(() => speak('en'));

test.each([
  [[], 'open', 'No votes yet'],
  [[], 'final', 'No votes yet'],
  [[[0], [1]], 'open', 'Tied'],
  [[[0], [1]], 'awaiting', 'Waiting for final results'],
  [[[0], [0], [0], [0], [2]], 'open', 'Tea leads by 3'],
  [[[0], [0], [0], [0], [2]], 'awaiting', 'Waiting for final results'],
  [[[0], [0], [0], [0], [2]], 'final', 'Tea won by 3'],
] as const)('after %j, while %s, the standing is "%s"', (ballots, phase, standing) => {
  expect(leadLabel(t, resultsOf(topicAfter(ballots), phase), phase)).toBe(standing);
});

test('my share is that of my most chosen pick, and is not told to a non-voter', () => {
  const ballots = [[0, 1], [1], [2]];
  const mine = topicAfter(ballots, { myOptionIds: ['Tea', 'Coffee'] });
  expect(myShareLabel(t, resultsOf(mine, 'open'))).toBe('You are with 67%');
  expect(myShareLabel(t, resultsOf(topicAfter(ballots), 'open'))).toBeUndefined();
});

test.each([
  ['en', 50, '50 minutes left'],
  ['en', 0.9, 'Less than a minute left'],
  ['en', 1.9, 'a minute left'],
  ['en', 91, '91 minutes left'],
  ['en', 179, '2 hours left'],
  ['en', 47.9 * 60, '47 hours left'],
  ['en', 71 * 60, '2 days left'],
  ['en', 23 * 60, '23 hours left'],
  ['en', 30 * 24 * 60, '30 days left'],
  ['en', 0, 'Closed'],
  ['en', -180, 'Closed'],
  ['es', 180, 'Cierra en 3 horas'],
  ['ja', 180, '残り3時間'],
] as const)('in %s, %d minutes before the deadline reads "%s"', (language, minutes, label) => {
  speak(language);
  const topic = topicAfter([]);
  expect(timeLeftLabel(t, topic, Date.parse(topic.closesAt) - minutes * 60_000)).toBe(label);
});

test('pairings are the commonest first, each told from my pick or else the more chosen option', () => {
  const pairs = [
    [8, 5, 0],
    [5, 10, 1],
    [0, 1, 3],
  ];
  expect(topPairings(pairs, [0])).toEqual([
    { first: 0, second: 1, percent: 63 },
    { first: 1, second: 2, percent: 10 },
  ]);
});

test('chart labels that would overlap move apart, and stay inside the chart', () => {
  expect(spreadLabels([100, 20, 100, 24], 10, 100)).toEqual([90, 20, 100, 30]);
});
