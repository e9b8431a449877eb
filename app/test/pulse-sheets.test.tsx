import { limits, refusals, sheetMessages } from '@live-topic-voting/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { advanceClock } from '../../server/test/support/api-client';
import { expectShown, launch, press, type, withServer } from './support/app';
import { pickFromSheets } from './support/sheet';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

const server = withServer();

const inDays = (days) => new Date(Date.now() + days * 86_400_000).toISOString();
const cells = `date\tquestion\toption 1\toption 2\n${inDays(3).slice(0, 10)}\t朝は何を飲みますか？\tお茶\t水`;

/** The copy that the system's picker leaves in the cache. */
function nextPick(bytes: Uint8Array) {
  const copy = new File(Paths.cache, 'picked');
  copy.create({ overwrite: true });
  copy.write(bytes);
  const assets = [{ name: 'March.txt', uri: copy.uri }];
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: false, assets });
  return copy;
}

async function openImport() {
  const moderator = await server.member('moderator');
  await launch({ as: moderator, path: 'moderation/pulse/import' });
  return moderator;
}

test('a picked file is sent byte for byte, and one that is too large is not sent', async () => {
  const moderator = await openImport();
  nextPick(new Uint8Array(limits.sheet.bytes + 1));
  await press('button', 'Choose a file');
  await expectShown(sheetMessages.tooLarge);
  expect(server.link().callsTo('POST /moderation/pulse/import')).toEqual([]);

  const copy = nextPick(new Uint8Array(Buffer.from(`\uFEFF${cells}`, 'utf16le')));
  await press('button', 'Choose a file');
  await press('button', 'Schedule 1 question');
  await expectShown('1 question scheduled');
  expect(await moderator.all('GET /moderation/pulse')).toMatchObject([
    { title: '朝は何を飲みますか？' },
  ]);
  expect(copy.exists).toBe(false);
});

test('a second try after a lost reply schedules nothing twice', async () => {
  const moderator = await openImport();
  await type('Or paste cells', cells);
  await press('button', 'Preview');
  await screen.findByRole('button', { name: 'Schedule 1 question' });
  server.link().loseNextReply('POST /moderation/pulse/import');
  await press('button', 'Schedule 1 question');
  await expectShown(/Cannot reach the server/);
  await press('button', 'Schedule 1 question');
  await expectShown('All of these are already scheduled');
  expect(await moderator.all('GET /moderation/pulse')).toHaveLength(1);
});

test('a row whose time passes during the preview is shown as a problem', async () => {
  await openImport();
  await type('Or paste cells', cells);
  await press('button', 'Preview');
  await screen.findByRole('button', { name: 'Schedule 1 question' });
  await advanceClock(server.url(), 6 * 24 * 60);
  await press('button', 'Schedule 1 question');
  await expectShown(sheetMessages.passed);
  await press('button', 'Edit cells');
  expect(await screen.findByLabelText('Or paste cells')).toHaveDisplayValue(cells, {
    normalizer: String,
  });
});

test('a rewording that comes too late is refused, and stays in the form', async () => {
  const moderator = await server.member('moderator');
  const { id } = await moderator.publishPulse({ pulseAt: inDays(1) });
  await launch({ as: moderator, path: `moderation/pulse/reword/${id}` });
  await type('Question', 'What do you drink at night?');
  await advanceClock(server.url(), 25 * 60);
  await press('button', 'Save changes');
  await expectShown(refusals.pulse_published.message);
  expect(screen.getByLabelText('Question')).toHaveDisplayValue('What do you drink at night?');
});

test('a guest is handed a closed topic’s results, with the mark that Excel needs', async () => {
  const author = await server.member();
  const topic = await author.close(await author.vote(await author.publish(), 0));
  await launch({ path: `topic/${topic.id}` });
  await pickFromSheets(() => press('button', 'More actions'), 'Download results (CSV)');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());

  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.calls[0];
  const text = Buffer.from(await new File(uri).bytes()).toString();
  expect([mimeType, uri.slice(-4)]).toEqual(['text/csv', '.csv']);
  expect(text).toMatch(/^\uFEFFquestion,option,votes.*\r\n.*,Tea,1,100,1,closed/);
});
