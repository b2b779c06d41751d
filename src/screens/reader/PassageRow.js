import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { NameLink } from '../../components/NameLink.js';
import { Touchable } from '../../components/Touchable.js';
import { PRESS_DELAY_MS, RADII, SPACING } from '../../constants/theme.js';
import { FONTS } from '../../constants/typography.js';
import { applyOpacity } from '../../utils/applyOpacity.js';
import { useReadingStyle } from '../../utils/hooks/useReadingStyle.js';
import { useSpeechState } from '../../utils/hooks/useSpeech.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

function describePassage({ label, speaker, body, note }, isStarred) {
  return [isStarred ? `${label}, starred.` : `${label}.`, speaker, body, note && `Note: ${note}`]
    .filter(Boolean)
    .join(' ');
}

export const PassageRow = memo(function PassageRow({
  passage,
  index,
  chapterId,
  isStarred,
  isTarget,
  onPress,
  onPressName,
}) {
  const { colors } = useTheme();
  const readingStyle = useReadingStyle();
  const isSpoken = useSpeechState((state) => state.ownerId === chapterId && state.index === index);
  const { kind, number, speaker, segments, note } = passage;
  const noteStyle = {
    fontSize: readingStyle.fontSize * 0.8,
    lineHeight: readingStyle.lineHeight * 0.72,
  };

  return (
    <Touchable
      label={describePassage(passage, isStarred)}
      aria-selected={isSpoken}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => onPress(index)}
      style={[
        styles.row,
        kind !== 'prose' && styles.verseRow,
        { borderColor: isTarget ? applyOpacity(colors.accent, 0.4) : 'transparent' },
        (isSpoken || isTarget) && {
          backgroundColor: isSpoken ? colors.accentSurface : colors.surface,
        },
      ]}
    >
      {speaker && (
        <AppText
          preset="subtitle"
          color="accent"
          style={{ fontSize: readingStyle.fontSize * 0.9, lineHeight: readingStyle.lineHeight }}
        >
          {speaker}
        </AppText>
      )}
      <View>
        {kind === 'stanza' && (
          <AppText
            allowFontScaling={false}
            color="accent"
            align="right"
            style={[styles.number, { lineHeight: readingStyle.lineHeight }]}
          >
            {number}
          </AppText>
        )}
        <AppText preset="reading" style={[readingStyle, kind === 'verse' && styles.quotedVerse]}>
          {segments.map(({ text, entryId }, segmentIndex) =>
            entryId ? (
              <NameLink key={segmentIndex} onPress={() => onPressName(entryId)}>
                {text}
              </NameLink>
            ) : (
              text
            ),
          )}
        </AppText>
      </View>
      {note && (
        <View style={[styles.note, { borderColor: applyOpacity(colors.accent, 0.4) }]}>
          <AppText color="textSecondary" style={noteStyle}>
            {note}
          </AppText>
        </View>
      )}
      {isStarred && (
        <View style={styles.star}>
          <Icon name="star" size={12} color="accent" />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    marginHorizontal: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.small,
  },
  verseRow: { paddingLeft: 48 },
  number: { position: 'absolute', left: -44, width: 32, fontFamily: FONTS.serifBold, fontSize: 15 },
  quotedVerse: { fontFamily: FONTS.serifItalic },
  note: { marginTop: SPACING.small, paddingLeft: 10, borderLeftWidth: 2 },
  star: { position: 'absolute', top: 3, right: 3 },
});
