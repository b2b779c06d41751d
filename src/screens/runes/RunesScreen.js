import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BindRunePanel } from './bindRune/BindRunePanel.js';
import { BirthRunePanel } from './birthRune/BirthRunePanel.js';
import { RuneLibraryPanel } from './library/RuneLibraryPanel.js';
import { SurnamePanel } from './surname/SurnamePanel.js';
import { TranslatorPanel } from './translator/TranslatorPanel.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';

const SEGMENTS = [
  { value: 'library', label: 'Library', panel: <RuneLibraryPanel /> },
  { value: 'birthRune', label: 'Birth Rune', panel: <BirthRunePanel /> },
  { value: 'bindRune', label: 'Bind Rune', panel: <BindRunePanel /> },
  { value: 'translator', label: 'Translator', panel: <TranslatorPanel /> },
  { value: 'surname', label: 'Surname', panel: <SurnamePanel /> },
];

export function RunesScreen({ navigation }) {
  const [segment, setSegment] = useState(SEGMENTS[0].value);
  // A visited panel stays mounted while hidden, so it keeps its input and scroll position.
  const [visitedSegments, setVisitedSegments] = useState(() => new Set([segment]));

  function selectSegment(value) {
    Keyboard.dismiss();
    setSegment(value);
    setVisitedSegments(new Set([...visitedSegments, value]));
  }

  const historyButton = (
    <IconButton
      label="History of the runes"
      icon="hourglass-outline"
      onPress={() => navigation.navigate(ROUTES.runeHistory)}
    />
  );
  return (
    <Screen isTab title="Runes" actions={historyButton}>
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
