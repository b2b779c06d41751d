import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SPACING } from '../../constants/theme.js';
import { BindRunePanel } from './bindRune/BindRunePanel.js';
import { RuneLibraryPanel } from './library/RuneLibraryPanel.js';

const SEGMENTS = [
  { value: 'library', label: 'Library', panel: <RuneLibraryPanel /> },
  { value: 'bindRune', label: 'Bind Rune', panel: <BindRunePanel /> },
];

export function RunesScreen() {
  const [segment, setSegment] = useState(SEGMENTS[0].value);
  // A visited panel stays mounted while hidden, so it keeps its input and scroll position.
  const [visitedSegments, setVisitedSegments] = useState(() => new Set([segment]));

  function selectSegment(value) {
    Keyboard.dismiss();
    setSegment(value);
    setVisitedSegments(new Set([...visitedSegments, value]));
  }

  return (
    <Screen isTab title="Runes">
      <SegmentedControl
        label="Rune tools"
        options={SEGMENTS}
        value={segment}
        onChange={selectSegment}
        style={styles.segments}
      />
      {SEGMENTS.filter(({ value }) => visitedSegments.has(value)).map(({ value, panel }) => (
        <View key={value} style={value === segment ? styles.panel : styles.hiddenPanel}>
          {panel}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACING.screen, marginBottom: SPACING.small },
  panel: { flex: 1 },
  hiddenPanel: { display: 'none' },
});
