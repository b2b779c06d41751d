import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText.js';
import { Emblem } from '../../components/artwork/Emblem.js';
import { Vegvisir } from '../../components/artwork/Vegvisir.js';
import { Card } from '../../components/Card.js';
import { EMBLEMS } from '../../constants/emblems.js';
import { ROUTES } from '../../constants/routes.js';
import { SPACING } from '../../constants/theme.js';

const TOOLS = [
  {
    label: 'Rune Compass',
    routeName: ROUTES.compass,
    artwork: <Emblem name={EMBLEMS.runes} size={36} />,
  },
  {
    label: 'Wayfinder',
    routeName: ROUTES.wayfinder,
    artwork: <Vegvisir size={36} />,
  },
  { label: 'Quiz', routeName: ROUTES.quiz, artwork: <Emblem name={EMBLEMS.quiz} size={36} /> },
];

export function ToolTiles() {
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      {TOOLS.map(({ label, routeName, artwork }) => (
        <Card
          key={label}
          label={label}
          onPress={() => navigation.navigate(routeName)}
          style={styles.tile}
        >
          {artwork}
          <AppText isCompact preset="caption" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: 10 },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.medium,
  },
});
