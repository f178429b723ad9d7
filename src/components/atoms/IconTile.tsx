import {RADII} from '@theme/metrics';
import {TINTS, type Tone} from '@theme/tones';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({
  icon,
  tone = 'neutral',
}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = TINTS[tone];
  return (
    <View style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
