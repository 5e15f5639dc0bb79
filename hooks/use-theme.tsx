import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/constants/colors';

export interface Theme {
  colors: ThemeColors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

const ThemeContext = createContext(DARK_THEME);

interface ThemeProviderProps {
  themeMode: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** Providers nest, so a subtree can fix its own `themeMode`. */
export function ThemeProvider({ themeMode, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** All instances of a component share its styles, so that a mount creates none. */
const stylesByFactory = new Map<unknown, Map<Theme, unknown>>();

function getStyles<Styles>(createStyles: (theme: Theme) => Styles, theme: Theme): Styles {
  const stylesByTheme = stylesByFactory.get(createStyles) ?? new Map<Theme, unknown>();
  stylesByFactory.set(createStyles, stylesByTheme);
  if (!stylesByTheme.has(theme)) stylesByTheme.set(theme, createStyles(theme));
  return stylesByTheme.get(theme) as Styles;
}

/** Returns the current theme's styles. `createStyles` must be a module-level function. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  return getStyles(createStyles, useTheme());
}
