import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { Chip, ChipGroup } from '../../../components/Chip.js';
import { FactTable } from '../../../components/FactTable.js';
import { SectionHeading } from '../../../components/SectionHeading.js';
import { PLURAL_RELATIONS } from '../../../constants/entries.js';
import { SPACING } from '../../../constants/theme.js';
import { useOpenTarget } from '../../../utils/hooks/useOpenTarget.js';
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
  const facts = groupKin(kin).map(({ relation, relatives }) => ({
    label: (relatives.length > 1 && PLURAL_RELATIONS[relation]) || relation,
    value: (
      <ChipGroup>
        {relatives.map((relative) => (
          <Relative key={relative.name} {...relative} />
        ))}
      </ChipGroup>
    ),
  }));
  return (
    <>
      <SectionHeading>Kin</SectionHeading>
      <FactTable facts={facts} />
    </>
  );
}

const styles = StyleSheet.create({
  unlinkedName: { paddingHorizontal: SPACING.tiny, paddingVertical: 11 },
});
