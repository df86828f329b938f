export { createStyles } from './createStyles';
export type { Theme } from './createTheme';
export { AccentProvider, useTheme } from './ThemeContext';
export * from './tokens';
