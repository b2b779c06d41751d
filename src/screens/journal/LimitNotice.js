import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EditorAlert } from './EditorAlert.js';
import { AppText } from '../../components/AppText.js';
import { SPACING } from '../../constants/theme.js';
import { describeCounter, describeOmission } from '../../utils/journal/describeLimit.js';

/** The counter and the limit message of the last edit. They stay under the header, in view wherever the caret is. */
export function LimitNotice({ lastEditStore }) {
  const counter = useStore(lastEditStore, describeCounter);
  const omission = useStore(lastEditStore, describeOmission);
  return (
    <>
      {omission && <EditorAlert message={omission} />}
      {counter && (
        <AppText preset="small" color="textSecondary" align="right" style={styles.counter}>
          {counter}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ counter: { paddingHorizontal: SPACING.screen } });
