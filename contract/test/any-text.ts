import fc from 'fast-check';

export const seeded = { seed: 2, numRuns: 2000 };

export const invisibles = [
  ...'\u00AD\u034F\u200B\u200C\u200D\u200E\u2060\u202E\u2067\u3164\uFE0F\uFEFF\u{E0041}',
];

const awkward = [..."aIıİißẞSΣσςᾳǰe\u0301\u0345\u0344 \t\n\r\x85\u2028\u2800’'אﾞｶ²", ...invisibles];

export const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...awkward) }),
);

const regionFlag = (code) =>
  String.fromCodePoint(
    0x1f3f4,
    ...[...code].map((letter) => 0xe0000 + letter.charCodeAt(0)),
    0xe007f,
  );
export const scotland = regionFlag('gbsct');
export const wales = regionFlag('gbwls');

export const honestTexts = {
  'Persian with its non-joiner': 'می\u200Cخواهم',
  'Sinhala with its joiner': 'ශ්\u200Dරී',
  'a Malayalam word that ends in a joiner': 'അവന്\u200D',
  'a Tibetan stack': 'ཧྐྵྨླྺྼྻྂ',
  'pointed Hebrew with a direction mark': 'שָׁלוֹם\u200F',
  'Thai with a zero-width word break': 'ชอบ\u200Bน้ำ',
  Vietnamese: 'Việt Nam',
  'a family': '👨‍👩‍👧‍👦',
  flags: `🇯🇵🏳️‍🌈${scotland}`,
  'a keycap': '1️⃣',
  'a power': 'x²',
  'full-width letters': 'ＮＨＫ　ニュース',
};
