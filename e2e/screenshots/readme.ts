import { spawnServer } from '../../server/test/support/spawn-server';
import { expect, test as base } from '../support/fixtures';
import { button, liveDot, shown, voteOnScreen } from '../support/steps';

const test = base.extend({
  server: async ({ serverEnv }, use) => {
    const server = await spawnServer({ args: ['demo'], env: serverEnv });
    await use(server);
    await server.stop();
  },
});

const save = (page, name: string) => page.screenshot({ path: `docs/screenshots/${name}.png` });

test('the README’s pictures, from the demo', async ({ member, device }) => {
  const as = await member('sam');
  const topics = await as.all('GET /topics');
  const titled = (start: string) => topics.find(({ title }) => title.startsWith(start));
  for (const start of ['Cats or dogs', 'Should the voting age', 'Mountains'])
    await as.vote(titled(start), 0);
  const open = (path: string) => device({ as, path, reducedMotion: 'reduce' });

  const ballot = await open(`topic/${titled('What goes with a film night').id}`);
  for (const name of ['Popcorn', 'Ice cream']) await ballot.getByRole('checkbox', { name }).click();
  await save(ballot, 'multi-choice');

  const results = await open(`topic/${titled('What do you drink').id}`);
  await voteOnScreen(results, 'Tea');
  await expect(shown(results, 'How it moved')).toBeVisible();
  await expect(liveDot(results)).toBeVisible();
  await save(results, 'results');

  const pulse = await open('pulse');
  await pulse.getByRole('radio', { name: 'Well enough' }).click();
  await expect(button(pulse, 'Vote')).toBeEnabled();
  await save(pulse, 'pulse');

  const archive = await open('archive');
  await expect(shown(archive, 'Mountains or the sea?')).toBeVisible();
  await expect(archive.getByLabel(/^Topics joined/)).toBeVisible();
  await save(archive, 'archive');
});
