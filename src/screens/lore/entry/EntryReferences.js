import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { InterlaceDivider } from '../../../components/artwork/InterlaceDivider.js';
import { EntryCard } from '../../../components/EntryCard.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { SPACING } from '../../../constants/theme.js';
import { listRelatedEntries } from '../../../utils/lore/describeEntry.js';
import { CitationChips } from '../CitationChips.js';

/** The end of every entry: its citations, linked entries and source. */
export function EntryReferences({ entry }) {
  const relatedEntries = listRelatedEntries(entry);
  return (
    <>
      {entry.citations.length > 0 && (
        <>
          <SectionHeading>In the texts</SectionHeading>
          <CitationChips citations={entry.citations} style={styles.citations} />
        </>
      )}
      {relatedEntries.length > 0 && <SectionHeading>See also</SectionHeading>}
      {relatedEntries.map((relatedEntry) => (
        <EntryCard key={relatedEntry.id} entry={relatedEntry} />
      ))}
      <InterlaceDivider />
      <AppText preset="caption" color="textSecondary" align="center">
        {`Source: ${entry.source}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ citations: { marginTop: -SPACING.tiny } });
