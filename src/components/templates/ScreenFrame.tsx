import {useTheme} from '@theme/useTheme';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {screenStyles} from './screenStyles';

/** The screen's background, clear of the status bar and of a notch at the side. */
export function ScreenFrame({children}: {children: ReactNode}): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        screenStyles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}>
      {children}
    </View>
  );
}
