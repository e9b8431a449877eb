import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { getItemAsync } from 'expo-secure-store';
import { AccessibilityInfo } from 'react-native';
import { launch, press, type, withServer } from './support/app';

const server = withServer();

test('a guest signs up, publishes, votes, and sees another member’s vote arrive', async () => {
  await launch();
  await press('button', 'Create topic');
  await type('Email', 'ada@example.com');
  await press('button', 'Send code');
  await type('Code', '000000');
  await press('button', 'Continue');
  await type('Handle', 'ada');
  await type('Birth year', '2000');
  await press('button', 'Create account');

  await type('Question', 'How do you get to school?');
  await type('Option A', '1. Bus\n2. Bike\n3. On foot');
  await press('button', 'Publish');
  await press('button', /How do you get to school/);
  await press('radio', 'Bus');
  await press('button', 'Vote');
  expect(await screen.findByLabelText('Bus, 1 vote, 100 percent, your choice')).toBeOnTheScreen();

  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(expect.anything(), 'focus');

  const ben = await server.member();
  const [topic] = await ben.all('GET /topics');
  await ben.vote(topic, 1);
  expect(await screen.findByLabelText('Bus, 1 vote, 50 percent, your choice')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bike, 1 vote, 50 percent')).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(await getItemAsync('session')).toContain((await server.member('ada')).token);
});

test('offline, Vote reads "Connect to vote" and the selection waits unsent', async () => {
  const member = await server.member();
  const topic = await member.publish({ type: 'multi', maxChoices: 2 });
  await launch({ as: member, path: `topic/${topic.id}` });
  await press('checkbox', 'Tea');

  act(() => onlineManager.setOnline(false));
  expect(screen.queryByRole('button', { name: 'Vote' })).toBeNull();
  fireEvent.press(screen.getAllByRole('button', { name: 'Connect to vote' })[0]);

  act(() => onlineManager.setOnline(true));
  expect(await screen.findByText('Live')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Tea' })).toBeChecked();
  expect((await member.ok('GET /topics/:id', topic)).participantCount).toBe(0);
});
