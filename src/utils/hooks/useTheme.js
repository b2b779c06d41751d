import { createContext, useContext } from 'react';

import { THEMES } from '../../constants/theme.js';

export const ThemeContext = createContext(THEMES.dark);

/** Returns { isDark, colors }. */
export function useTheme() {
  return useContext(ThemeContext);
}
