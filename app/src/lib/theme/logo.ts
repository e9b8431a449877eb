/** Three result bars, one of them ticked, centred on the origin and within 30 units of it. */
export const logoStrokes = [
  { d: 'M-19 -14H-3M-19 0H19M-19 14H5', width: 9 },
  { d: 'M9 -15l4 4 8-9', width: 4.5 },
];
