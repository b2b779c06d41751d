import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';
import { SPACING } from '../constants/theme.js';

/** A tab has a large title; any other screen has a back button. title is a string or an element. */
export function ScreenHeader({ title, isTab, actions }) {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton label="Back" icon="chevron-back" onPress={() => navigation.goBack()} />
      )}
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <AppText
            isCompact
            role="heading"
            numberOfLines={1}
            preset={isTab ? 'title' : 'heading'}
            style={!isTab && styles.stackTitle}
          >
            {title}
          </AppText>
        ) : (
          title
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: SPACING.tiny,
    paddingRight: SPACING.small,
  },
  tabHeader: { minHeight: 60, paddingLeft: SPACING.screen },
  title: { flex: 1 },
  stackTitle: { fontSize: 20 },
});
