import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { InterlaceDivider } from '../../components/artwork/InterlaceDivider.js';
import { Button } from '../../components/Button.js';
import { ListCard } from '../../components/ListCard.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';

const SPEECH_BAR_CLEARANCE = 88;

export function ChapterEnd({ chapter, onFinish }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { previousChapter, nextChapter } = chapter;
  const openChapter = ({ id }) => navigation.replace(ROUTES.reader, { chapterId: id });

  return (
    <View style={[styles.end, { paddingBottom: insets.bottom + SPEECH_BAR_CLEARANCE }]}>
      <InterlaceDivider />
      {nextChapter?.workId !== chapter.workId && (
        <AppText
          preset="subtitle"
          color="textSecondary"
          align="center"
        >{`Here ends ${chapter.workTitle}.`}</AppText>
      )}
      {nextChapter && (
        <ListCard
          leading={<EmblemBadge name={nextChapter.emblem} />}
          overline="Next chapter"
          title={nextChapter.heading}
          subtitle={`${nextChapter.workTitle} · ${nextChapter.label}`}
          onPress={() => {
            onFinish();
            openChapter(nextChapter);
          }}
        />
      )}
      {previousChapter && (
        <Button
          label="Previous chapter"
          variant="plain"
          icon="chevron-back"
          onPress={() => openChapter(previousChapter)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { gap: SPACING.medium, paddingHorizontal: SPACING.screen, paddingTop: SPACING.large },
});
