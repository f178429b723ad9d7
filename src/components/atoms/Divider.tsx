import type {ColorName} from '@theme/colors';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

export function Divider({
  color = 'divider',
}: {
  color?: ColorName;
}): ReactElement {
  const {colors} = useTheme();
  return <View style={[styles.divider, {backgroundColor: colors[color]}]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1, alignSelf: 'stretch'},
});
