import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { BACKUP_SECTION_NOUNS } from '../../constants/backup.js';
import { SPACING } from '../../constants/theme.js';
import { countRecords } from '../../utils/database/backupRepository.js';
import { useUserQuery } from '../../utils/hooks/useQuery.js';
import { formatCount, formatNumber } from '../../utils/text/formatCount.js';

const SECTION_LABELS = {
  notes: 'Entries',
  events: 'Events',
  bindRunes: 'Bind runes',
  favourites: 'Favourites',
};

export function RecordCounts() {
  const { data: counts } = useUserQuery(countRecords);
  return (
    <View style={styles.row}>
      {Object.entries(SECTION_LABELS).map(([sectionName, label]) => {
        const count = counts?.[sectionName];
        return (
          <View
            key={sectionName}
            accessible
            aria-label={counts ? formatCount(count, ...BACKUP_SECTION_NOUNS[sectionName]) : label}
            style={styles.count}
          >
            <AppText isCompact preset="heading" color="accent">
              {counts ? formatNumber(count) : '–'}
            </AppText>
            <AppText isCompact preset="small" color="textSecondary" align="center">
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginBottom: SPACING.tiny },
  count: { flex: 1, alignItems: 'center' },
});
