import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText.js';
import { useTheme } from '../../../utils/hooks/useTheme.js';
import {
  buildSectorPaths,
  MONTH_LABELS,
  WHEEL,
  WHEEL_PATHS,
} from '../../../utils/runes/yearWheel.js';

/** The 24 half-months around children. activeIndex, an index into HALF_MONTHS, is highlighted. */
export function YearWheel({ size, activeIndex, children }) {
  const { colors } = useTheme();
  const scale = size / 300;
  const sector = activeIndex !== undefined && buildSectorPaths(activeIndex);
  return (
    <View aria-hidden style={[styles.wheel, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-150 -150 300 300" style={StyleSheet.absoluteFill}>
        <G stroke={colors.accent} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Circle r={WHEEL.outerRadius} fill={colors.accentSurface} strokeWidth={1.5} />
          <Circle r={WHEEL.innerRadius} fill={colors.surface} strokeOpacity={0.6} />
          <Circle r={WHEEL.hubRadius} strokeOpacity={0.35} />
          <Path d={WHEEL_PATHS.spokes} strokeOpacity={0.3} />
          <Path d={WHEEL_PATHS.runes} strokeWidth={1.6} />
          {sector && <Path d={sector.outline} fill={colors.accent} />}
          {sector && <Path d={sector.rune} stroke={colors.onAccent} strokeWidth={2.2} />}
        </G>
      </Svg>
      {MONTH_LABELS.map(({ name, x, y }) => (
        <AppText
          key={name}
          preset="small"
          color="textSecondary"
          allowFontScaling={false}
          style={[
            styles.month,
            {
              fontSize: 14 * scale,
              transform: [{ translateX: x * scale }, { translateY: y * scale }],
            },
          ]}
        >
          {name}
        </AppText>
      ))}
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  month: { position: 'absolute' },
});
