import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, typeScale, type Colors } from './tokens';

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Colors;
  type: ReturnType<typeof typeScale>;
}

export const AppearanceContext = createContext<{ theme: Theme['scheme'] | 'system'; textScale: number }>({
  theme: 'system',
  textScale: 1,
});

// One object for each look, so that styles can be cached by it.
const themes = new Map<string, Theme>();

export function useTheme(): Theme {
  const { theme: chosen, textScale } = useContext(AppearanceContext);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  const key = `${scheme} ${textScale}`;
  const theme = themes.get(key) ?? { scheme, colors: palettes[scheme], type: typeScale(textScale) };
  themes.set(key, theme);
  return theme;
}

/** Makes a `useStyles` hook whose sheet is built once for each theme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (theme: Theme) => Sheet) {
  const sheets = new WeakMap<Theme, Sheet>();
  return function useStyles(): Sheet {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
