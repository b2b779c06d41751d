import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DailyRune } from './DailyRune.js';
import { DailyStanza } from './DailyStanza.js';
import { TodayHeader } from './TodayHeader.js';
import { ToolTiles } from './ToolTiles.js';
import { LevelCard } from '../../components/LevelCard.js';
import { OccurrenceCard } from '../../components/OccurrenceCard.js';
import { LANDSCAPE_COLORS } from '../../constants/artwork.js';
import { ROUTES } from '../../constants/routes.js';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/theme.js';
import { useCalendarDay } from '../../utils/hooks/useCalendarDay.js';
import { useLocalDate } from '../../utils/hooks/useLocalDate.js';
import { useSetting } from '../../utils/hooks/useSetting.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

const SCENE_HEIGHT_RATIO = 0.42;
// The header needs this much scene to stay clear of the stone.
const MIN_SCENE_HEIGHT = 320;

export function TodayScreen({ navigation }) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isXpHidden = useSetting('isXpHidden');
  const localDate = useLocalDate();
  const { latestData: day } = useCalendarDay(localDate);
  const occurrences = day ? [...day.occurrences, day.nextOccurrence].filter(Boolean) : [];

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          backgroundColor: LANDSCAPE_COLORS[isDark ? 'dark' : 'light'].skyTop,
        },
      ]}
    >
      <ScrollView style={{ backgroundColor: colors.background }}>
        <TodayHeader localDate={localDate} traditionalDate={day?.traditionalDate} />
        <DailyRune
          localDate={localDate}
          sceneHeight={Math.max(MIN_SCENE_HEIGHT, Math.round(height * SCENE_HEIGHT_RATIO))}
        />
        <View style={styles.cards}>
          {occurrences.map((occurrence, index) => (
            <OccurrenceCard key={index} occurrence={occurrence} today={localDate} />
          ))}
          <ToolTiles />
          {!isXpHidden && <LevelCard onPress={() => navigation.navigate(ROUTES.progress)} />}
          <DailyStanza localDate={localDate} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  cards: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: 10,
    padding: SPACING.screen,
    paddingTop: SPACING.large,
  },
});
