import { StyleSheet } from 'react-native';

import { ContinueReadingCard } from './ContinueReadingCard.js';
import { LoreTiles } from './LoreTiles.js';
import { Shelf } from './Shelf.js';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { Touchable } from '../../components/Touchable.js';
import { ROUTES } from '../../constants/routes.js';
import { SEARCH_PROMPT } from '../../constants/search.js';
import { RADII, SPACING } from '../../constants/theme.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

export function LibraryScreen({ navigation }) {
  const { colors } = useTheme();
  return (
    <Screen isTab title="Library">
      <ScreenScrollView hasBottomBar>
        <Touchable
          label={SEARCH_PROMPT}
          onPress={() => navigation.navigate(ROUTES.search)}
          style={[styles.search, { backgroundColor: colors.surfaceRaised }]}
        >
          <Icon name="search" size={19} color="textSecondary" />
          <AppText isCompact color="textSecondary">
            {SEARCH_PROMPT}
          </AppText>
        </Touchable>
        <ContinueReadingCard />
        <SectionHeading>Eddas and sagas</SectionHeading>
        <Shelf />
        <SectionHeading>Lore</SectionHeading>
        <LoreTiles />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: 46,
    paddingHorizontal: SPACING.large,
    borderRadius: RADII.pill,
  },
});
