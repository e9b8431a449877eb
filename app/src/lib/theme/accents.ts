/** Hues that tell categories, members and a chart's lines apart. Each reads as text on its tint. */
export const accents = [
  'blue',
  'orange',
  'green',
  'pink',
  'teal',
  'purple',
  'gold',
  'red',
] as const;
export type Accent = (typeof accents)[number];

type AccentColors = Record<Accent | `${Accent}Tint`, string>;

export const lightAccents: AccentColors = {
  blue: '#2452B8',
  blueTint: '#E5ECFC',
  orange: '#A84300',
  orangeTint: '#FFEEDF',
  green: '#2B6B34',
  greenTint: '#E3F3E2',
  pink: '#AD2469',
  pinkTint: '#FCE7F1',
  teal: '#00696E',
  tealTint: '#DCF2F2',
  purple: '#6D3FB5',
  purpleTint: '#EFE8FB',
  gold: '#7A5C00',
  goldTint: '#FBF1CF',
  red: '#B3261E',
  redTint: '#FCE9E7',
};

export const darkAccents: AccentColors = {
  blue: '#9DBBFF',
  blueTint: '#1D2A4A',
  orange: '#FFAE73',
  orangeTint: '#3D2617',
  green: '#8AD294',
  greenTint: '#1B3320',
  pink: '#FF9DCB',
  pinkTint: '#401F30',
  teal: '#6ED2D6',
  tealTint: '#123336',
  purple: '#C7AEFF',
  purpleTint: '#2F2449',
  gold: '#E6C65C',
  goldTint: '#372E10',
  red: '#FF9C94',
  redTint: '#40201E',
};

export const accentAt = (index: number): Accent => accents[index % accents.length] ?? 'blue';

/** The same name always gets the same accent, on every device. */
export function accentFor(name: string): Accent {
  return accentAt(
    [...name].reduce((hash, letter) => (hash * 31 + (letter.codePointAt(0) ?? 0)) % 9973, 0),
  );
}
