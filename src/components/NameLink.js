import { StyleSheet } from 'react-native';

import { TextSpan } from './AppText.js';
import { useTheme } from '../utils/hooks/useTheme.js';

/** A tappable name inside running text. */
export function NameLink({ children, onPress }) {
  const { colors } = useTheme();
  return (
    <TextSpan
      role="link"
      onPress={onPress}
      style={[styles.link, { textDecorationColor: colors.accent }]}
    >
      {children}
    </TextSpan>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
