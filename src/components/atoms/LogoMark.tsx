import {LOGO_SHAPES, LOGO_SIZE} from '@theme/logo';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

export function LogoMark({size = 72}: {size?: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        {LOGO_SHAPES.map(({path, color}) => (
          <Path key={path} d={path} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
