import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { Card } from '../../components/Card.js';
import { ListCard } from '../../components/ListCard.js';
import { ReadingSizeControl } from '../../components/ReadingSizeControl.js';
import { Screen, ScreenScrollView } from '../../components/Screen.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SpeechButton } from '../../components/SpeechButton.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { ThemeControl } from '../../components/ThemeControl.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { ROUTES } from '../../constants/routes.js';
import { SPEECH_RATES } from '../../constants/settings.js';
import { SPACING } from '../../constants/theme.js';
import { useSetting, useUpdateSettings } from '../../utils/hooks/useSetting.js';

const RATE_OPTIONS = SPEECH_RATES.map((rate) => ({ value: rate, label: `${rate}×` }));
const SPEECH_SAMPLE = ['Óðinn’s ravens fly out at dawn, and come home with news of the world.'];

const LINKS = [
  {
    title: 'Calendar and reminders',
    subtitle: 'Notifications, traditions, hemisphere',
    emblem: EMBLEMS.reminder,
    color: 'norse',
    routeName: ROUTES.calendarSettings,
  },
  {
    title: 'Your data',
    subtitle: 'Export for a new phone, import or erase',
    emblem: EMBLEMS.privacy,
    color: 'celtic',
    routeName: ROUTES.personalData,
  },
  {
    title: 'About Runestead',
    subtitle: 'Privacy, sources and credits',
    emblem: EMBLEMS.runes,
    color: 'accent',
    routeName: ROUTES.about,
  },
];

export function SettingsScreen({ navigation }) {
  const updateSettings = useUpdateSettings();
  const speechRate = useSetting('speechRate');
  const isXpHidden = useSetting('isXpHidden');

  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <SectionHeading>Appearance</SectionHeading>
        <Card style={styles.card}>
          <ThemeControl />
          <ReadingSizeControl />
          <SwitchRow
            label="Hide XP"
            description="No points or levels are shown."
            value={isXpHidden}
            onChange={(value) => updateSettings({ isXpHidden: value })}
          />
        </Card>
        <SectionHeading trailing={<SpeechButton texts={SPEECH_SAMPLE} />}>
          Speech rate
        </SectionHeading>
        <SegmentedControl
          label="Speech rate"
          options={RATE_OPTIONS}
          value={speechRate}
          onChange={(value) => updateSettings({ speechRate: value })}
        />
        <AppText preset="caption" color="textSecondary">
          Texts are read by this phone’s own voice; if you hear nothing, turn Silent Mode off. Your
          journal is never spoken.
        </AppText>
        <SectionHeading>More</SectionHeading>
        {LINKS.map(({ title, subtitle, emblem, color, routeName }) => (
          <ListCard
            key={title}
            leading={<EmblemBadge name={emblem} color={color} />}
            title={title}
            subtitle={subtitle}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.large } });
