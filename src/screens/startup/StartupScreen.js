import { StyleSheet, View } from 'react-native';

import { AppMark } from '../../components/artwork/AppMark.js';
import { ErrorState } from '../../components/ErrorState.js';
import { NewerSchemaError } from '../../utils/database/migrateUserDatabase.js';

function describeStartupError(error) {
  if (error instanceof NewerSchemaError) {
    return 'Your data was saved by a newer version of Runestead. Update the app to open it. Nothing has been changed.';
  }
  return `Nothing of yours has been changed. Check that this phone has some free space, then try again.\n\nDetails: ${error.message}`;
}

export function StartupScreen({ error, onRetry }) {
  if (error) {
    return (
      <ErrorState
        title="Runestead could not start"
        message={describeStartupError(error)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Opening Runestead" style={styles.splash}>
      <AppMark size={200} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
