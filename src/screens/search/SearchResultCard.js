import { StyleSheet } from 'react-native';

import { AppText, TextSpan } from '../../components/AppText.js';
import { ListCard } from '../../components/ListCard.js';
import { TargetBadge } from '../../components/TargetBadge.js';
import { FONTS } from '../../constants/typography.js';
import { useIsLargeText } from '../../utils/hooks/useIsLargeText.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { buildSnippet } from '../../utils/search/buildSnippet.js';

export function SearchResultCard({ result, query }) {
  const openTarget = useOpenTarget();
  const isLargeText = useIsLargeText();
  const { title, subtitle, emblem, glyph, body } = result;
  const snippet = buildSnippet(body, query);
  return (
    <ListCard
      leading={(emblem || glyph) && <TargetBadge emblem={emblem} glyph={glyph} />}
      overline={subtitle}
      overlineColor="textSecondary"
      title={title}
      label={[title, subtitle, snippet.map((segment) => segment.text).join('')]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openTarget(result)}
    >
      <AppText preset="caption" color="textSecondary" numberOfLines={isLargeText ? 4 : 2}>
        {snippet.map(({ text, isMatch }, index) =>
          isMatch ? (
            <TextSpan key={index} color="accent" style={styles.match}>
              {text}
            </TextSpan>
          ) : (
            text
          ),
        )}
      </AppText>
    </ListCard>
  );
}

const styles = StyleSheet.create({ match: { fontFamily: FONTS.sansBold } });
