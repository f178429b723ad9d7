import {LOGO_SHAPES, LOGO_SIZE} from '@theme/logo';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

export function LogoMark({size = 72}: {size?: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
        {/* The tile has the dark theme's hero colour, on which it would be invisible. */}
        {LOGO_SHAPES.map(({path, color}) => (
          <Path
            key={path}
            d={path}
            fill={color === colors.hero ? colors.heroOverlay : color}
          />
        ))}
      </Svg>
    </View>
  );
}
