import { StyleSheet, View } from 'react-native';

import { AppText, TextSpan } from './AppText.js';
import { NameLink } from './NameLink.js';
import { SectionHeading } from './SectionHeading.js';
import { SPACING } from '../constants/theme.js';
import { FONTS } from '../constants/typography.js';
import { useOpenTarget } from '../utils/hooks/useOpenTarget.js';
import { useReadingStyle } from '../utils/hooks/useReadingStyle.js';

function Segment({ segment, citationFontSize, openTarget }) {
  const { text, entryId, passageId, citation, shortCitation } = segment;
  if (entryId) {
    return (
      <NameLink onPress={() => openTarget({ targetType: 'entry', targetId: entryId })}>
        {text}
      </NameLink>
    );
  }
  if (!passageId) {
    return text;
  }
  return (
    <TextSpan
      role="link"
      aria-label={citation}
      color="accent"
      onPress={() => openTarget({ targetType: 'passage', targetId: passageId }, { isLookup: true })}
      style={[styles.citation, { fontSize: citationFontSize }]}
    >
      {` [${shortCitation.replace(/ /g, '\u00a0')}]`}
    </TextSpan>
  );
}

/** Shows the paragraphs that the content build compiles, with their name links and citations. */
export function Prose({ paragraphs }) {
  const readingStyle = useReadingStyle();
  const openTarget = useOpenTarget();
  const citationFontSize = Math.round(readingStyle.fontSize * 0.7);
  return (
    <View style={styles.prose}>
      {paragraphs.map(({ heading, segments }, paragraphIndex) =>
        heading ? (
          <SectionHeading key={paragraphIndex}>{heading}</SectionHeading>
        ) : (
          <AppText key={paragraphIndex} preset="reading" style={readingStyle}>
            {segments.map((segment, index) => (
              <Segment
                key={index}
                segment={segment}
                citationFontSize={citationFontSize}
                openTarget={openTarget}
              />
            ))}
          </AppText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prose: { gap: SPACING.medium },
  citation: { fontFamily: FONTS.sans },
});
