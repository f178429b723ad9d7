import {SIZES, SPACING} from '@theme/metrics';
import {MAX_FONT_SCALES} from '@theme/typography';
import {useTheme} from '@theme/useTheme';
import type {ReactElement, ReactNode} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../atoms/Text';
import {TAB_BAR_OVERLAP} from '../organisms/TabBar';
import {useReservedToastSpace} from '../organisms/toast/toastClearance';
import {ScreenFrame} from './ScreenFrame';
import {screenStyles} from './screenStyles';

interface TabScreenProps {
  title: string;
  /** Stays on one line, because an email address cannot wrap between words. */
  subtitle?: string;
  /** Beside the title. */
  trailing?: ReactNode;
  /** Between the title and the content. */
  banner?: ReactNode;
  /** Enables pull-to-refresh on a scrolling screen. */
  refresh?: {isRefreshing: boolean; onRefresh: () => void};
  floatingButton?: ReactNode;
  /** False for a child that scrolls by itself. The child then applies the gutter, or `LIST_CONTENT_STYLE`. */
  isScrollable?: boolean;
  children: ReactNode;
}

const CONTENT_BOTTOM = TAB_BAR_OVERLAP + SPACING.gap;
const FLOATING_BUTTON_SPACE = SIZES.floatingButton + SPACING.gap;

/** The `contentContainerStyle` of a list in a fixed `TabScreen`: its last row scrolls clear of the floating button. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.gutter,
  paddingBottom: CONTENT_BOTTOM + FLOATING_BUTTON_SPACE,
};

export function TabScreen({
  title,
  subtitle,
  trailing,
  banner,
  refresh,
  floatingButton,
  isScrollable = true,
  children,
}: TabScreenProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const floatingButtonSpace = floatingButton ? FLOATING_BUTTON_SPACE : 0;
  useReservedToastSpace(SIZES.tabBar + insets.bottom, floatingButtonSpace);

  const header = (
    <View style={[screenStyles.content, styles.header]}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? (
            <Text
              color="secondaryText"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALES.title}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {banner}
    </View>
  );

  return (
    <ScreenFrame>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={
            refresh && (
              <RefreshControl
                refreshing={refresh.isRefreshing}
                onRefresh={refresh.onRefresh}
                tintColor={colors.secondaryText}
              />
            )
          }
          contentContainerStyle={[
            screenStyles.column,
            {paddingBottom: CONTENT_BOTTOM + floatingButtonSpace},
          ]}>
          {header}
          <View style={screenStyles.content}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[screenStyles.fill, screenStyles.column]}>
          {header}
          {children}
        </View>
      )}
      {floatingButton ? (
        <View style={[screenStyles.column, styles.floatingLayer]}>
          {floatingButton}
        </View>
      ) : null}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {paddingTop: SPACING.gap, paddingBottom: SPACING.gap},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    rowGap: SPACING.tiny,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.tiny,
  },
  titles: {maxWidth: '100%'},
  floatingLayer: {
    position: 'absolute',
    bottom: CONTENT_BOTTOM,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
});
