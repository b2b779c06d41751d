import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Chip } from '../../components/Chip.js';
import { Sheet } from '../../components/Sheet.js';
import { SPACING } from '../../constants/theme.js';

/** about has one paragraph per line. */
export function AboutTextButton({ about }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <View style={styles.button}>
        <Chip
          label="About"
          accessibilityLabel="About this text"
          icon="information-circle-outline"
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <Sheet title="About this text" onClose={() => setIsOpen(false)}>
          {about
            .trim()
            .split('\n')
            .map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { marginRight: SPACING.medium } });
