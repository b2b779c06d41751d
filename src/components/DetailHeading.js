import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { SPACING } from '../constants/theme.js';
import { InterlaceDivider } from './artwork/InterlaceDivider.js';

/** The centred opening of a detail screen. children appear between the subtitle and the divider. */
export function DetailHeading({ artwork, overline, title, subtitle, children }) {
  return (
    <View style={styles.heading}>
      {artwork && <View style={styles.artwork}>{artwork}</View>}
      {overline ? (
        <AppText preset="overline" color="accent" align="center">
          {overline}
        </AppText>
      ) : null}
      <AppText role="heading" preset="title" align="center">
        {title}
      </AppText>
      {subtitle ? (
        <AppText preset="subtitle" color="textSecondary" align="center">
          {subtitle}
        </AppText>
      ) : null}
      {children}
      <InterlaceDivider />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.tiny },
  artwork: { marginBottom: SPACING.small },
});
