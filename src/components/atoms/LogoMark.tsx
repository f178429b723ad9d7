import {ILLUSTRATION_COLORS} from '@theme/colors';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

export function LogoMark({size = 72}: {size?: number}): ReactElement {
  const {bag, flame, logoTile} = ILLUSTRATION_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 72 72">
        <Rect width={72} height={72} rx={18} fill={logoTile} />
        <Path
          d="M37 10c1.5 9 12.5 13 12.5 24a13.5 13.5 0 0 1-27 0c0-5 2.5-8.5 5.5-11 .4 3 1.5 5 3.5 6-.5-7 1-14 5.5-19z"
          fill={flame}
        />
        <Path
          d="M36.5 31c1.5 4 5.5 6 5.5 10.5a6 6 0 0 1-12 0c0-4 4-6.5 6.5-10.5z"
          fill={bag}
        />
        <Rect x={15.5} y={51} width={19.5} height={8} rx={4} fill={bag} />
        <Rect x={37} y={51} width={19.5} height={8} rx={4} fill={bag} />
      </Svg>
    </View>
  );
}
