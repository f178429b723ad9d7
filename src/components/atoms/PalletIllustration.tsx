import {ILLUSTRATION_COLORS} from '@theme/colors';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Rect} from 'react-native-svg';

interface PalletIllustrationProps {
  /** From 0 to 5. The remaining bags are dashed outlines. */
  bagCount?: number;
  width?: number;
}

const VIEW_BOX = {width: 194, height: 120};
const BAG_SHAPE = {width: 83, height: 30, rx: 12};
const BAG_POSITIONS = [
  {x: 11, y: 68},
  {x: 100, y: 68},
  {x: 11, y: 35},
  {x: 100, y: 35},
  {x: 55.5, y: 2},
];
const FOOT_OFFSETS = [9, 87, 165];

export function PalletIllustration({
  bagCount = BAG_POSITIONS.length,
  width = VIEW_BOX.width,
}: PalletIllustrationProps): ReactElement {
  const {bag, bagBand, outline, wood} = ILLUSTRATION_COLORS;
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        {BAG_POSITIONS.map(({x, y}, index) =>
          index < bagCount ? (
            <G key={index}>
              <Rect x={x} y={y} {...BAG_SHAPE} fill={bag} />
              <Rect
                x={x + 28}
                y={y}
                width={27}
                height={BAG_SHAPE.height}
                fill={bagBand}
              />
            </G>
          ) : (
            <Rect
              key={index}
              x={x}
              y={y}
              {...BAG_SHAPE}
              fill="none"
              stroke={outline}
              strokeWidth={1.8}
              strokeDasharray="5 4"
            />
          ),
        )}
        <Rect y={101} width={VIEW_BOX.width} height={8} rx={3} fill={wood} />
        {FOOT_OFFSETS.map(x => (
          <Rect
            key={x}
            x={x}
            y={105}
            width={20}
            height={14}
            rx={3}
            fill={wood}
          />
        ))}
      </Svg>
    </View>
  );
}
