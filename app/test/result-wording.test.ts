import { i18n } from '~/lib/i18n';
import { timeLeftLabel } from '~/lib/topics/deadline';
import { spreadLabels, topPairings } from '~/lib/topics/insights';
import { leadLabel, myShareLabel, resultsOf } from '~/lib/topics/standing';
import { changeSettings } from '~/store/settings';
import { topicAfter } from './support/topics';

const { t } = i18n;

afterEach(() => changeSettings({ language: 'en' }));

test.each([
  [[], 'No votes yet'],
  [[[0], [1]], 'Tied'],
  [[[0], [0], [0], [0], [2]], 'Tea leads by 3'],
])('after %j the standing is "%s"', (ballots, standing) => {
  expect(leadLabel(t, resultsOf(topicAfter(ballots)))).toBe(standing);
});

test('my share is that of my most chosen pick, and is not told to a non-voter', () => {
  const ballots = [[0, 1], [1], [2]];
  const mine = topicAfter(ballots, { myOptionIds: ['Tea', 'Coffee'] });
  expect(myShareLabel(t, resultsOf(mine))).toBe('You are with 67%');
  expect(myShareLabel(t, resultsOf(topicAfter(ballots)))).toBeUndefined();
});

test.each([
  ['en', 50, '50 minutes left'],
  ['en', 23 * 60, '23 hours left'],
  ['en', 30 * 24 * 60, '30 days left'],
  ['en', 0, 'Closed'],
  ['en', -180, 'Closed'],
  ['es', 180, 'Cierra en 3 horas'],
  ['ja', 180, '残り3時間'],
] as const)('in %s, %i minutes before the deadline reads "%s"', (language, minutes, label) => {
  changeSettings({ language });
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
