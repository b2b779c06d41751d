import { useId } from 'react';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import {
  YGGDRASIL_ANIMALS,
  YGGDRASIL_COLORS,
  YGGDRASIL_SIZE,
} from '../../constants/loreArtwork.js';
import { useTheme } from '../../utils/hooks/useTheme.js';
import { EmblemShape } from './EmblemShape.js';

// The ocean around Miðgarðr passes behind the trunk, then in front of it.
const FAR_SEA_PATH = 'M62 344A133 30 0 0 1 328 344';
const NEAR_SEA_PATH = 'M62 344A133 56 0 0 0 328 344';

function Sea({ path, width, palette }) {
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={palette.sea}
        strokeOpacity={0.3}
        strokeWidth={width * 2.2}
      />
      <Path d={path} fill="none" stroke={palette.sea} strokeWidth={width} />
      <Path
        d={path}
        fill="none"
        stroke={palette.surf}
        strokeOpacity={0.8}
        strokeDasharray="14 5 3 5"
        strokeLinecap="round"
      />
    </>
  );
}

/** The world tree, filling its parent. paths comes from the content build. */
export function Yggdrasil({ paths }) {
  const palette = YGGDRASIL_COLORS[useTheme().isDark ? 'dark' : 'light'];
  const auraId = useId();
  const woodId = useId();
  const { width, height } = YGGDRASIL_SIZE;
  const [backLeaves, ...frontLeaves] = paths.leaves;
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Defs>
        <RadialGradient id={auraId}>
          <Stop offset={0} stopColor={palette.aura} stopOpacity={0.85} />
          <Stop offset={0.55} stopColor={palette.aura} stopOpacity={0.4} />
          <Stop offset={1} stopColor={palette.aura} stopOpacity={0} />
        </RadialGradient>
        <LinearGradient id={woodId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.45} stopColor={palette.woodTop} />
          <Stop offset={1} stopColor={palette.woodBottom} />
        </LinearGradient>
      </Defs>
      <Ellipse
        cx={width / 2}
        cy={height / 2}
        rx={width / 2}
        ry={height / 2}
        fill={`url(#${auraId})`}
      />
      <Path d={paths.stars} fill={palette.stars} fillOpacity={0.6} />
      <Path d={paths.canopy} fill={palette.canopy} />
      <Path d={backLeaves} fill={palette.leaves[0]} />
      <Sea path={FAR_SEA_PATH} width={4} palette={palette} />
      <Path d={paths.wood} fill={`url(#${woodId})`} />
      <Path d={paths.highlights} fill={palette.highlight} fillOpacity={0.3} />
      <Path
        d={paths.grain}
        fill="none"
        stroke={palette.grain}
        strokeOpacity={0.5}
        strokeWidth={0.9}
        strokeLinecap="round"
      />
      {frontLeaves.map((path, index) => (
        <Path key={index} d={path} fill={palette.leaves[index + 1]} />
      ))}
      <Sea path={NEAR_SEA_PATH} width={7} palette={palette} />
      {YGGDRASIL_ANIMALS.map((animal) => (
        <EmblemShape key={animal.emblem} {...animal} fill={palette.animal} />
      ))}
    </Svg>
  );
}
