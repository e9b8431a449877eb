import { act } from '@testing-library/react-native';
import { commentRef } from '../../server/test/support/replies';
import { navigationRef } from '~/lib/nav/navigation-ref';
import { expectShown, launch, press, withServer } from './support/app';
import { watchTimeLimits } from './support/time-limits';

const server = withServer();

test('a suspension that outlasts the usual time limit still ends as a success', async () => {
  const [moderator, ada] = [await server.member('moderator'), await server.member()];
  await launch({ as: moderator, path: `moderation/suspend/${ada.user.id}` });
  await press('radio', 'Spam');
  const reply = server.link().holdNextReply('POST /moderation/decisions');
  const runOutTime = watchTimeLimits();
  await press('button', 'Suspend');
  await reply.answered;
  runOutTime();
  reply.release();
  await expectShown('1 member suspended');
});

test('a queue that was empty does not claim to be after its reload fails', async () => {
  const [moderator, ada] = [await server.member('moderator'), await server.member()];
  await launch({ as: moderator, path: 'moderation' });
  await expectShown('No open reports');
  server.link().refuseAll('GET /moderation/queue', 'internal');
  const spam = await ada.comment(await ada.publish());
  await moderator.ok('POST /reports', { ...commentRef(spam), reason: 'spam' });
  await expectShown('Could not load this');
});

test('nor does the list of blocks', async () => {
  await launch({ as: await server.member() });
  act(() => navigationRef.navigate('Blocks'));
  await expectShown('You have not blocked anyone');
  act(() => navigationRef.goBack());
  server.link().refuseAll('GET /blocks', 'internal');
  act(() => navigationRef.navigate('Blocks'));
  await expectShown('Could not load this');
});
