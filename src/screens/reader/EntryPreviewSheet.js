import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { Button } from '../../components/Button.js';
import { QueryFallback } from '../../components/QueryFallback.js';
import { Sheet } from '../../components/Sheet.js';
import { SPACING } from '../../constants/theme.js';
import { getEntry } from '../../utils/database/entryRepository.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';
import { useContentQuery } from '../../utils/hooks/useQuery.js';
import { getEntryOverline } from '../../utils/lore/describeEntry.js';
import { joinDetails } from '../../utils/text/joinDetails.js';

function EntryPreview({ entry, onOpen }) {
  const firstParagraph = entry.paragraphs.find((paragraph) => paragraph.segments);
  return (
    <>
      <View style={styles.summary}>
        <EmblemBadge name={entry.emblem} size={72} />
        <View style={styles.summaryText}>
          <AppText preset="overline" color="accent">
            {getEntryOverline(entry)}
          </AppText>
          <AppText preset="subtitle">{entry.summary}</AppText>
        </View>
      </View>
      <AppText color="textSecondary" numberOfLines={5}>
        {firstParagraph.segments.map((segment) => segment.text ?? '').join('')}
      </AppText>
      <Button label="Open entry" onPress={onOpen} />
    </>
  );
}

export function EntryPreviewSheet({ entryId, onClose }) {
  const query = useContentQuery(getEntry, entryId);
  const openTarget = useOpenTarget();
  const entry = query.data;

  function openEntry() {
    onClose();
    openTarget({ targetType: 'entry', targetId: entryId });
  }

  return (
    <Sheet title={joinDetails([entry?.title, entry?.englishName])} onClose={onClose}>
      {entry ? (
        <EntryPreview entry={entry} onOpen={openEntry} />
      ) : (
        <QueryFallback query={query} subject="This entry" />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.large },
  summaryText: { flex: 1 },
});
