export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32, xxxl: 40 };

export const radii = { badge: 8, field: 14, card: 20, sheet: 28, round: 999 };

export const sizes = {
  gutter: 20,
  maxContentWidth: 600,
  narrowWidth: 360,
  singleColumnWidth: 270,
  touchTarget: 44,
  control: 52,
  dock: 62,
};

/** Centres a block and limits its width on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} as const;
