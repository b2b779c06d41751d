import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { MIN_TOUCH_SIZE, SPACING } from '../../../constants/theme.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import { groupKin } from '../../../utils/lore/describeEntry.js';

function Relative({ relation, name, entryId }) {
  const openTarget = useOpenTarget();
  if (!entryId) {
    return <AppText style={styles.unlinkedName}>{name}</AppText>;
  }
  return (
    <Chip
      label={name}
      accessibilityLabel={`${relation}, ${name}`}
      onPress={() => openTarget({ targetType: 'entry', targetId: entryId })}
    />
  );
}

export function KinTable({ kin }) {
  const { colors } = useTheme();
  return (
    <>
      <SectionHeading>Kin</SectionHeading>
      <Card style={styles.table}>
        {groupKin(kin).map(({ relation, relatives }, index) => (
          <View
            key={relation}
            style={[styles.row, index > 0 && { borderTopWidth: 1, borderColor: colors.border }]}
          >
            <AppText isCompact preset="caption" color="textSecondary" style={styles.relation}>
              {relation}
            </AppText>
            <ChipGroup style={styles.relatives}>
              {relatives.map((relative) => (
                <Relative key={relative.name} {...relative} />
              ))}
            </ChipGroup>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  table: { paddingVertical: SPACING.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, paddingVertical: 2 },
  relation: { width: 88 },
  relatives: { flex: 1, alignItems: 'center', minHeight: MIN_TOUCH_SIZE },
  unlinkedName: { paddingHorizontal: SPACING.tiny, paddingVertical: 11 },
});
