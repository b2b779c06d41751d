import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText.js';
import { CHILD_TYPE_LABELS } from '../../../constants/patronymics.js';
import { SpelledRunes } from '../SpelledRunes.js';

export function SurnameHeading({ surname: { fullName, runes, childType, parentName } }) {
  return (
    <>
      <AppText preset="overline" color="accent" align="center" style={styles.line}>
        {`${CHILD_TYPE_LABELS[childType]} of ${parentName}`}
      </AppText>
      <AppText isCompact role="heading" preset="title" align="center" style={styles.line}>
        {fullName}
      </AppText>
      {runes && (
        <SpelledRunes script="younger" size={26} maxFontSizeMultiplier={1}>
          {runes}
        </SpelledRunes>
      )}
    </>
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'stretch' } });
