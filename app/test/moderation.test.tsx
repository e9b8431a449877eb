import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { commentRef, topicRef } from '../../server/test/support/replies';
import { expectGone, expectShown, launch, press, type, withServer } from './support/app';
import { settled } from './support/write-rows';

const server = withServer();

const report = (reporter, target) => reporter.ok('POST /reports', { ...target, reason: 'spam' });

/** A moderator, and a member with a reported comment for each of these texts. */
async function reported(...bodies: string[]) {
  const [moderator, ada] = [await server.member('moderator'), await server.member('ada')];
  const topic = await ada.publish();
  const comments = [];
  for (const body of bodies) {
    comments.push(await ada.comment(topic, body));
    await report(moderator, commentRef(comments.at(-1)));
  }
  return { moderator, ada, topic, comments };
}

async function pressInBar(name: string) {
  const bar = await screen.findByLabelText('Selection');
  fireEvent.press(await within(bar).findByRole('button', { name }));
}

test('the count on Profile and the queue follow reports, and a selection is decided and undone', async () => {
  const { moderator, ada, topic } = await reported('Cheap watches');
  await launch({ as: moderator, path: 'profile' });
  await screen.findByLabelText('Profile, 1 to moderate');
  const shoes = await ada.comment(topic, 'Cheap shoes');
  await report(moderator, commentRef(shoes));
  await screen.findByLabelText('Profile, 2 to moderate');
  await press('button', /^Moderation/);
  await expectShown('Cheap shoes');
  await report(moderator, topicRef(await ada.publish({ title: 'Cheap hats, anyone?' })));
  await expectShown('Cheap hats, anyone?');

  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await pressInBar('Select all');
  await expectShown('3 selected');
  await moderator.ok('POST /moderation/dismiss', commentRef(shoes));
  await expectShown('2 selected');
  await pressInBar('Hide');
  await expectShown('2 posts hidden');
  await expectShown('No open reports');
  expect((await ada.read(topic)).commentCount).toBe(1);

  await press('button', 'Undo');
  await expectShown('Queue (2)');
  expect(screen.queryByLabelText('Selection')).toBeNull();
  expect((await ada.read(topic)).commentCount).toBe(2);
});

test('a moderator whose row was decided by another is told so, and releases nothing', async () => {
  const { moderator, ada, topic, comments } = await reported('Cheap watches');
  server.link().cutSocket();
  await launch({ as: moderator, path: 'moderation' });
  await expectShown('Cheap watches');
  await moderator.ok('POST /moderation/hide', commentRef(comments[0]));

  await press('button', 'Dismiss');
  await expectShown('This had already been decided');
  await expectShown('No open reports');
  expect((await ada.read(topic)).commentCount).toBe(0);
});

test('a suspension whose reply is lost keeps its form, and is made once', async () => {
  const { moderator, ada, topic } = await reported('Cheap watches');
  await launch({ as: moderator, path: `moderation/members/${ada.user.id}` });
  await press('button', 'Suspend user');
  await type('Reason', 'Selling things');
  await press('radio', 'A week');
  fireEvent(screen.getByLabelText('Hide everything they posted'), 'valueChange', true);
  server.link().loseNextReply('POST /moderation/decisions');
  await press('button', 'Suspend');
  await waitFor(() => expect(screen.getAllByText('Suspended').length).toBeGreaterThan(0));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Suspend' })).toBeEnabled());
  await press('button', 'Suspend');
  await expectShown('This had already been decided');
  await expectShown('Change suspension');
  expect(await moderator.all('GET /moderation/log')).toMatchObject([
    { reason: 'Selling things', hours: 168, withContent: true },
  ]);

  await moderator.ok('POST /moderation/unsuspend', { userId: ada.user.id });
  await press('button', 'Restore 2 posts');
  await expectShown('Their posts are restored');
  expect((await ada.read(topic)).commentCount).toBe(1);
});

test('held words are added to those of another moderator, and a bad one is kept for correction', async () => {
  const moderator = await server.member('moderator');
  const settings = () => moderator.ok('GET /moderation/community');
  server.link().cutSocket();
  await launch({ as: moderator, path: 'moderation/community/held-words' });
  await type('Words or phrases', `casino, ${'x'.repeat(41)}`);
  await press('button', 'Hold these words');
  await expectShown('Write a keyword of 1 to 40 characters');

  await moderator.ok('PUT /moderation/community', { heldWords: ['dice'] });
  await type('Words or phrases', 'casino, free money\n賭博、');
  await expectGone('Write a keyword of 1 to 40 characters');
  await press('button', 'Hold these words');
  await expectShown('4 of 500 words');
  await settled();
  await press('button', 'Remove casino');
  await press('button', 'Remove 賭博');
  await expectShown('2 of 500 words');
  expect(screen.getByLabelText('Words or phrases')).toHaveDisplayValue('');
  expect((await settings()).heldWords).toEqual(['dice', 'free money']);
});
