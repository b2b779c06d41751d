import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { Card } from './Card.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';
import { SPACING } from '../constants/theme.js';
import { useIsLargeText } from '../utils/hooks/useIsLargeText.js';

/**
 * A tappable row. leading is usually an EmblemBadge. action is a second control, such as an
 * IconButton, in place of the chevron. children appear under the subtitle.
 */
export function ListCard({
  leading,
  overline,
  overlineColor = 'accent',
  title,
  subtitle,
  label,
  action,
  children,
  onPress,
  ...cardProps
}) {
  const isLargeText = useIsLargeText();
  return (
    <Card {...cardProps} style={[styles.card, cardProps.style]}>
      <Touchable
        label={label ?? [overline, title, subtitle].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        {!isLargeText && leading}
        <View style={styles.text}>
          {overline ? (
            <AppText preset="overline" color={overlineColor}>
              {overline}
            </AppText>
          ) : null}
          <AppText preset="cardTitle">{title}</AppText>
          {subtitle ? (
            <AppText preset="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
          {children}
        </View>
        {!action && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    padding: SPACING.medium,
  },
  text: { flex: 1 },
  action: { paddingRight: SPACING.tiny },
});
