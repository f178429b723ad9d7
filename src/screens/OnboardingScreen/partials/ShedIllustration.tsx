import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {ILLUSTRATION_COLORS} from '@theme/colors';

const VIEW_BOX = {width: 260, height: 160};
const BAG_POSITIONS = [
  {x: 78, y: 128},
  {x: 132, y: 128},
  {x: 78, y: 107},
  {x: 132, y: 107},
  {x: 105, y: 86},
];
const SNOWFLAKES = [
  {cx: 22, cy: 40, r: 3},
  {cx: 58, cy: 18, r: 2},
  {cx: 12, cy: 92, r: 2},
  {cx: 34, cy: 120, r: 3},
  {cx: 204, cy: 16, r: 3},
  {cx: 242, cy: 44, r: 2},
  {cx: 248, cy: 98, r: 3},
  {cx: 226, cy: 126, r: 2},
];

export function ShedIllustration({height}: {height: number}): ReactElement {
  const {bag, bagBand, flame, outline, wood} = ILLUSTRATION_COLORS;
  return (
    <View aria-hidden>
      <Svg
        width={(height * VIEW_BOX.width) / VIEW_BOX.height}
        height={height}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        {SNOWFLAKES.map(snowflake => (
          <Circle key={snowflake.cx} {...snowflake} fill={outline} />
        ))}
        <Path d="M62 150V60l68-44 68 44v90z" fill={outline} opacity={0.16} />
        <Circle cx={130} cy={56} r={15} fill={flame} opacity={0.25} />
        <Circle cx={130} cy={56} r={7} fill={flame} />
        <G
          fill="none"
          stroke={wood}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Path d="M130 18v30" strokeWidth={2} />
          <Path d="M62 60v90M198 60v90" strokeWidth={7} />
          <Path d="M44 70l86-56 86 56" strokeWidth={11} />
        </G>
        {BAG_POSITIONS.map(({x, y}, index) => (
          <G key={index}>
            <Rect x={x} y={y} width={50} height={19} rx={7.5} fill={bag} />
            <Rect x={x + 17} y={y} width={16} height={19} fill={bagBand} />
          </G>
        ))}
        <Rect x={20} y={149} width={220} height={6} rx={3} fill={outline} />
      </Svg>
    </View>
  );
}
