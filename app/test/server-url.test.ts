import { serverUrl } from '~/lib/server-url';

function releaseBuildWith(setting: string): () => string {
  globalThis.__DEV__ = false;
  process.env.EXPO_PUBLIC_SERVER_URL = setting;
  return serverUrl;
}

afterEach(() => {
  globalThis.__DEV__ = true;
  delete process.env.EXPO_PUBLIC_SERVER_URL;
});

test.each(['http://votes.example.com', ''])(
  'a release build for phones refuses "%s"',
  (setting) => {
    expect(releaseBuildWith(setting)).toThrow('https');
  },
);

test('a release build takes an https address, with or without its last slash', () => {
  expect(releaseBuildWith('https://votes.example.com/')()).toBe('https://votes.example.com');
});
