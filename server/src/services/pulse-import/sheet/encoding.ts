import { sheetMessages } from '@live-topic-voting/contract';
import iconv from 'iconv-lite';
import { isUtf8 } from 'node:buffer';
import { UnusableSheet } from './sheet-problem';

const western = 'windows-1252';
/** What Excel's plain "CSV" means on Windows in the app's languages. */
const usualEncodings = [western, 'cp932'];
const otherEncodings = ['windows-1251', 'gb18030', 'cp949'];

/** Where Windows does not save in the Western encoding, by the cities that name time zones. */
const citiesByEncoding = {
  cp932: 'Tokyo',
  cp949: 'Seoul',
  gb18030: 'Shanghai Urumqi',
  big5: 'Taipei Hong_Kong Macau',
  'windows-1250': 'Warsaw Prague Bratislava Budapest Ljubljana Zagreb Sarajevo Bucharest Tirane',
  'windows-1251': 'Moscow Yekaterinburg Novosibirsk Minsk Kiev Kyiv Sofia Skopje Almaty',
  'windows-1253': 'Athens',
  'windows-1254': 'Istanbul',
};

function encodingIn(timeZone: string): string {
  const city = timeZone.split('/').at(-1) ?? '';
  const found = Object.entries(citiesByEncoding).find(([, all]) => all.split(' ').includes(city));
  return found?.[0] ?? western;
}

/** A word or two fits several encodings about equally, so the likelier ones count for more. */
const weights = { local: 6, usual: 3, other: 1 };
/** An encoding that is neither local nor usual needs about a sentence in its favour. */
const otherMinConfidence = 0.1;

/** What bytes that an encoding lacks come out as. */
const undecodable = /[\uFFFD\x80-\x9F]/;

async function decodeLegacy(bytes: Buffer, local: string): Promise<string> {
  // Loaded here, because its models take longer to load than a UTF-8 file takes to read.
  const { chardet } = await import('jschardet');
  // Only the words that are not ASCII, or the English around a Japanese word would outvote it.
  const words = bytes.toString('latin1').split(/[ ,;\t\r\n]/);
  const sample = words.filter((word) => /[\x80-\xff]/.test(word)).join(' ');
  const ranked = chardet
    .detectAll(Buffer.from(sample, 'latin1'), {
      includeEncodings: ['utf-16', local, ...usualEncodings, ...otherEncodings],
      noMatchEncoding: local,
      ignoreThreshold: true,
    })
    .map(({ encoding, confidence }) => {
      const name = encoding?.toLowerCase() ?? local;
      const kind = name === local ? 'local' : usualEncodings.includes(name) ? 'usual' : 'other';
      const isDoubtful = kind === 'other' && confidence < otherMinConfidence;
      return { name, isDoubtful, score: confidence * weights[kind] };
    })
    .sort((a, b) => b.score - a.score);

  for (const { name, isDoubtful } of [...ranked, { name: western, isDoubtful: false }]) {
    if (isDoubtful) break;
    const text = iconv.decode(bytes, name);
    if (!undecodable.test(text)) return text;
  }
  throw new UnusableSheet(sheetMessages.unknownEncoding);
}

/** A file's text. The moderator's zone tells which encoding their Windows is likely to save in. */
export async function decodeText(bytes: Buffer, timeZone: string): Promise<string> {
  return isUtf8(bytes) ? iconv.decode(bytes, 'utf-8') : decodeLegacy(bytes, encodingIn(timeZone));
}
