import { useColorScheme } from 'react-native';

// JSON, because tailwind.config.js reads the same values.
import palettes from './palettes.json';

export type ThemeColors = typeof palettes.light;
export type ColorToken = keyof ThemeColors;

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

/** Returns the active palette, for props that take no class: icons, SVG, animated styles. */
export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? palettes.dark : palettes.light;
}
