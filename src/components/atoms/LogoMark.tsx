import {ILLUSTRATION_COLORS} from '@theme/colors';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';

/** The shapes of assets/icon/logo.svg, on a tile. */
export function LogoMark({size = 72}: {size?: number}): ReactElement {
  const {bag, flame, logoTile} = ILLUSTRATION_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 800 800">
        <Rect width={800} height={800} rx={200} fill={logoTile} />
        <Path
          d="M416 115C416 200 552 252 552 376C552 456 484 516 400 516C316 516 248 456 248 376C248 326 274 288 314 262C312 298 326 320 352 328C360 250 354 170 416 115Z"
          fill={flame}
        />
        <Path
          d="M402 352C424 386 464 410 464 452C464 488 436 516 400 516C364 516 336 488 336 452C336 414 378 390 402 352Z"
          fill={bag}
        />
        <Rect x={172} y={561} width={218} height={94} rx={47} fill={bag} />
        <Rect x={410} y={561} width={218} height={94} rx={47} fill={bag} />
      </Svg>
    </View>
  );
}
