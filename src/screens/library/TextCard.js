import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { ListCard } from '../../components/ListCard.js';
import { SPACING } from '../../constants/theme.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';

/** One text of a collection, under its group's name if it is the first of that group. */
export function TextCard({ text, chapters, isFirstInGroup }) {
  const openTarget = useOpenTarget();
  const isRead = chapters.every((chapter) => chapter.isRead);
  const extent = isRead ? `${text.extent} · Read` : text.extent;
  return (
    <>
      {isFirstInGroup && text.groupName && (
        <AppText role="heading" preset="overline" color="accent" style={styles.group}>
          {text.groupName}
        </AppText>
      )}
      <ListCard
        leading={<EmblemBadge name={text.emblem} color={isRead ? 'success' : 'accent'} />}
        title={text.title}
        subtitle={text.englishTitle === text.title ? null : text.englishTitle}
        label={`${text.title}, ${text.englishTitle}, ${extent}`}
        onPress={() => openTarget({ targetType: 'work', targetId: text.id })}
      >
        <AppText preset="small" color={isRead ? 'success' : 'textSecondary'}>
          {extent}
        </AppText>
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ group: { marginVertical: SPACING.small } });
