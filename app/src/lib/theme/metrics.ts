export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { button: 4, card: 8, pill: 16 } as const;

export const fontSizes = {
  meta: 12,
  secondary: 14,
  body: 16,
  title: 18,
  subheading: 20,
  heading: 22,
  display: 26,
} as const;

/** The least width and height of anything tappable. */
export const touchTarget = 44;

/** Content stays this narrow in a desktop window or on a tablet. */
export const columnWidth = 640;
