import { StyleSheet } from 'react-native';

import { EmblemBadge } from '../../components/artwork/EmblemBadge.js';
import { ListCard } from '../../components/ListCard.js';
import { ORIGIN_EMBLEMS } from '../../constants/journal.js';
import { SPACING } from '../../constants/theme.js';
import { useOpenTarget } from '../../utils/hooks/useOpenTarget.js';

/** Links back to the rune, passage, reading or event that the note started from. */
export function OriginLink({ origin }) {
  const openTarget = useOpenTarget();
  const emblem = ORIGIN_EMBLEMS[origin.targetType] ?? ORIGIN_EMBLEMS.passage;
  return (
    <ListCard
      leading={<EmblemBadge name={emblem} size={38} />}
      overline="Written about"
      overlineColor="textSecondary"
      title={origin.label}
      label={`Written about ${origin.label}`}
      onPress={() => openTarget(origin)}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.small } });
