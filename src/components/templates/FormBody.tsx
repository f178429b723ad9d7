import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useReservedToastSpace} from '../organisms/toast/toastClearance';
import {screenStyles} from './screenStyles';

export interface FormBodyProps {
  /** Buttons that stay at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False for a child that scrolls by itself. The child then applies the gutter. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** Leaves room for a two-line error under the focused field. */
const FOCUSED_FIELD_MARGIN = 64;

/** Keyboard-aware content and footer, for a screen that draws its own header. */
export function FormBody({
  footer,
  isScrollable = true,
  children,
}: FormBodyProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  useReservedToastSpace(footerHeight + insets.bottom);

  return (
    <>
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={screenStyles.fill}
          contentContainerStyle={[
            screenStyles.column,
            screenStyles.content,
            {paddingBottom: SPACING.gutter + (footer ? 0 : insets.bottom)},
          ]}>
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[screenStyles.fill, screenStyles.column]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{opened: insets.bottom}}
          style={{
            backgroundColor: colors.background,
            paddingBottom: insets.bottom,
          }}>
          <View
            onLayout={event =>
              setMeasuredFooterHeight(event.nativeEvent.layout.height)
            }
            style={[screenStyles.column, styles.footer]}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: 10,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.gap,
  },
});
