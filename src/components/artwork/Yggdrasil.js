import { useId } from 'react';
import Svg, { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { EmblemShape } from './EmblemShape.js';
import {
  YGGDRASIL_ANIMALS,
  YGGDRASIL_COLORS,
  YGGDRASIL_SIZE,
} from '../../constants/loreArtwork.js';
import { useTheme } from '../../utils/hooks/useTheme.js';

function Sea({ path, palette }) {
  return (
    <>
      <Path d={path} fill="none" stroke={palette.sea} strokeOpacity={0.75} strokeWidth={6} />
      <Path d={path} fill="none" stroke={palette.surf} strokeWidth={0.9} />
    </>
  );
}

/** The world tree, filling its parent. paths comes from the content build. */
export function Yggdrasil({ paths }) {
  const palette = YGGDRASIL_COLORS[useTheme().isDark ? 'dark' : 'light'];
  const auraId = useId();
  const canopyId = useId();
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
        <RadialGradient id={canopyId}>
          <Stop offset={0.6} stopColor={palette.canopy} />
          <Stop offset={1} stopColor={palette.canopy} stopOpacity={0} />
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
      <Ellipse cx={width / 2} cy={150} rx={width / 2} ry={145} fill={`url(#${canopyId})`} />
      <Path d={backLeaves} fill={palette.leaves[0]} />
      <Sea path={paths.farSea} palette={palette} />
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
      <Sea path={paths.nearSea} palette={palette} />
      {YGGDRASIL_ANIMALS.map((animal) => (
        <EmblemShape key={animal.emblem} {...animal} fill={palette.animal} />
      ))}
    </Svg>
  );
}
