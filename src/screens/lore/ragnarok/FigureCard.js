import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { SPACING } from '../../../constants/theme.js';
import { CitationChips } from '../CitationChips.js';

/** A row of figures (children), what becomes of them, and the passages that say so. */
export function FigureCard({ text, citations, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>{children}</View>
      <AppText align="center" style={styles.text}>
        {text}
      </AppText>
      <CitationChips citations={citations} style={styles.citations} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tiny, paddingHorizontal: SPACING.small, paddingBottom: SPACING.small },
  figures: { flexDirection: 'row' },
  text: { marginTop: SPACING.tiny, paddingHorizontal: SPACING.small },
  citations: { justifyContent: 'center' },
});
