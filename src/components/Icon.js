import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../utils/hooks/useTheme.js';

export const ICON_FONT_ASSETS = Ionicons.font;

/** name is an Ionicons name. The control around an icon carries the accessibility label. */
export function Icon({ name, size = 22, color = 'textPrimary' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
