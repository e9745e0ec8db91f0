import { createContext, useContext } from 'react';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

const Context = createContext(LIGHT_THEME);

export const ThemeProvider = Context.Provider;

export function useTheme(): Theme {
  return useContext(Context);
}
