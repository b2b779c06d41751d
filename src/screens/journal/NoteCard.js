import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteDayLine } from './NoteDayLine.js';
import { AppText, TextSpan } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { SPACING } from '../../constants/theme.js';
import { FONTS } from '../../constants/typography.js';
import { useIsLargeText } from '../../utils/hooks/useIsLargeText.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useTheme } from '../../utils/hooks/useTheme.js';
import {
  buildNotePreview,
  formatNoteDate,
  getNoteDay,
  getNoteTitle,
} from '../../utils/journal/describeNote.js';

export const NoteCard = memo(function NoteCard({ note, query }) {
  const { colors } = useTheme();
  const openTarget = useOpenTarget();
  const isLargeText = useIsLargeText();
  const title = getNoteTitle(note);
  const day = getNoteDay(note);
  const preview = buildNotePreview(note, query);
  const previewText = preview.map((segment) => segment.text).join('');
  const tagText = note.tags.map((tag) => `#${tag}`).join('  ');
  const label = [
    title,
    formatNoteDate(note),
    previewText,
    tagText,
    day.moonPhase.name,
    day.rune.name,
  ];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onPress={() => openTarget({ targetType: 'note', targetId: note.id })}
      style={styles.card}
    >
      <View style={[styles.date, { borderColor: colors.border }]}>
        <AppText isCompact preset="overline" color="textSecondary">
          {formatNoteDate(note, 'ddd')}
        </AppText>
        <AppText isCompact preset="heading" color="accent" style={styles.dayNumber}>
          {formatNoteDate(note, 'D')}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText preset="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        {previewText !== '' && (
          <AppText color="textSecondary" numberOfLines={isLargeText ? 4 : 2} style={styles.preview}>
            {preview.map(({ text, isMatch }, index) => (
              <TextSpan key={index} color={isMatch && 'accent'} style={isMatch && styles.match}>
                {text}
              </TextSpan>
            ))}
          </AppText>
        )}
        {tagText !== '' && (
          <AppText preset="caption" color="user" numberOfLines={1}>
            {tagText}
          </AppText>
        )}
        <NoteDayLine day={day} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.medium, padding: SPACING.medium, paddingLeft: 0 },
  date: { alignItems: 'center', width: 60, paddingTop: 2, borderRightWidth: 1 },
  dayNumber: { fontSize: 28, lineHeight: 32 },
  text: { flex: 1, gap: SPACING.tiny },
  preview: { fontFamily: FONTS.serif, fontSize: 16, lineHeight: 21 },
  match: { fontFamily: FONTS.serifBold },
});
