import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SurnameResult } from './SurnameResult.js';
import { AppText } from '../../../components/AppText.js';
import { Emblem } from '../../../components/artwork/Emblem.js';
import { Medallion } from '../../../components/artwork/Medallion.js';
import { Card } from '../../../components/Card.js';
import { EMBLEMS } from '../../../constants/emblems.js';
import { SPACING } from '../../../constants/theme.js';
import { buildSurname } from '../../../utils/names/buildSurname.js';

/** The live result of the form, or an empty state until both names are valid. */
export function SurnamePreview({ control, nameEntries }) {
  const surname = buildSurname(useWatch({ control }));
  if (surname) {
    return <SurnameResult surname={surname} nameEntries={nameEntries} />;
  }
  return (
    <Card style={styles.emptyState}>
      <Medallion size={132}>
        <Emblem name={EMBLEMS.names} size={56} />
      </Medallion>
      <AppText role="heading" preset="heading" align="center">
        Whose child are you?
      </AppText>
      <AppText color="textSecondary" align="center">
        The Norse had no family names. You were your parent’s son or daughter, as Leifr Eiríksson
        was. Enter two names, or roll the dice.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ emptyState: { gap: SPACING.small, padding: SPACING.screen } });
