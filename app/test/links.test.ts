import fc from 'fast-check';
import { splitLinks } from '~/lib/links';

const linksIn = (text: string) => splitLinks(text).filter(({ href }) => href);

test.each([
  ['see https://example.com.', 'example.com', 'https://example.com/'],
  ['(http://Example.com/a_(b))', 'example.com/a_(b)', 'http://example.com/a_(b)'],
  ['www.example.com/tea?hot=1', 'www.example.com/tea?hot=1', 'https://www.example.com/tea?hot=1'],
  ['https://bank.example@evil.example/x', 'evil.example/x', 'https://evil.example/x'],
  ['https://\u0430pple.com', 'xn--pple-43d.com', 'https://xn--pple-43d.com/'],
  [
    'https://bank.example%2Eevil.example',
    'bank.example.evil.example',
    'https://bank.example.evil.example/',
  ],
  ['これhttps://example.com/aです。', 'example.com/a', 'https://example.com/a'],
  [
    `https://example.com/${'a'.repeat(50)}`,
    `example.com/${'a'.repeat(23)}…`,
    `https://example.com/${'a'.repeat(50)}`,
  ],
])('%s is shown as %s', (written, text, href) => {
  expect(linksIn(written)).toEqual([{ text, href }]);
});

test.each([
  'javascript:alert(1)//https:',
  'ftp://example.com and file:///etc/hosts',
  'livetopicvoting://topic/1',
  'ana@example.com',
  'I like it.So what',
  'https://',
])('%s stays plain text', (text) => {
  expect(splitLinks(text)).toEqual([{ text }]);
});

test('the text around a link is kept', () => {
  const parts = splitLinks('見て、https://example.com。\nAnd https://example.org, too');
  expect(parts.map(({ text }) => text)).toEqual([
    '見て、',
    'example.com',
    '。\nAnd ',
    'example.org',
    ', too',
  ]);
});

test('whatever is written, a link is http or https and begins with the host that it opens', () => {
  const piece = fc.constantFrom(
    ...'https:// http:// www. example .com @ : / \\ %2e # ? \u0430 \u202e 。 8 javascript:'.split(
      ' ',
    ),
    ' ',
  );
  const property = fc.property(fc.array(piece, { maxLength: 12 }), (pieces) => {
    for (const { text, href } of linksIn(`https://${pieces.join('')}`)) {
      const { protocol, host, username } = new URL(href);
      expect([protocol, username]).toEqual([expect.stringMatching(/^https?:$/), '']);
      expect(text.split('/')[0]).toBe(host);
    }
  });
  fc.assert(property, { seed: 14, numRuns: 500 });
});
