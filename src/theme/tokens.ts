export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = {
  chip: 8,
  checkbox: 9,
  control: 12,
  button: 16,
  card: 18,
  fab: 20,
  header: 26,
  sheet: 28,
  round: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  row: 52,
  button: 54,
  fab: 60,
  checkbox: 26,
  swatch: 36,
  dot: 10,
  progressBar: 8,
  progressBarLarge: 12,
  border: 1,
  borderStrong: 2,
} as const;

export const iconSizes = { xs: 13, sm: 16, md: 22, lg: 26, xl: 36 } as const;

export const durations = { short: 150, medium: 250, long: 400 } as const;

export const spring = { damping: 22, stiffness: 300, mass: 0.8 } as const;

export const scales = { pressed: 0.96, dragged: 1.03, checked: 1.18 } as const;

export const opacities = { disabled: 0.45, track: 0.2, partialFill: 0.45, backdrop: 0.5 } as const;

export const shadows = {
  raised: '0 2px 12px rgba(0, 0, 0, 0.08)',
  floating: '0 6px 18px rgba(0, 0, 0, 0.24)',
} as const;
