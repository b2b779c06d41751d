import { StyleSheet, View } from 'react-native';

import { BookCover } from './BookCover.js';
import { WorkIntroduction } from './WorkIntroduction.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { DetailHeading } from '../../components/DetailHeading.js';
import { ProgressBar } from '../../components/ProgressBar.js';
import { SectionHeading } from '../../components/SectionHeading.js';
import { SPACING } from '../../constants/theme.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { formatCount } from '../../utils/text/formatCount.js';
import { joinDetails } from '../../utils/text/joinDetails.js';

export function WorkHeader({ work }) {
  const openTarget = useOpenTarget();
  const { chapters, lastReadPassage } = work;
  const readCount = chapters.filter((chapter) => chapter.isRead).length;
  const startLabel = readCount === chapters.length ? 'Read again' : 'Start reading';

  return (
    <View style={styles.header}>
      <DetailHeading
        artwork={<BookCover work={work} />}
        overline={joinDetails([work.groupName, work.extent])}
        title={work.title}
        subtitle={work.englishTitle === work.title ? null : work.englishTitle}
      />
      <Button
        label={lastReadPassage ? `Continue at ${lastReadPassage.citation}` : startLabel}
        icon="book-outline"
        onPress={() =>
          openTarget({
            targetType: 'chapter',
            targetId: lastReadPassage?.chapterId ?? chapters[0].id,
          })
        }
      />
      <WorkIntroduction text={work.introduction} isCollapsible={chapters.length > 1} />
      <SectionHeading
        trailing={
          <AppText
            preset="caption"
            color="textSecondary"
          >{`${readCount} of ${formatCount(chapters.length, 'chapter')} read`}</AppText>
        }
      >
        Contents
      </SectionHeading>
      <ProgressBar label="Chapters read" progress={readCount / chapters.length} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.medium, marginBottom: SPACING.large },
});
