import {RADII, SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {Platform, StyleSheet, View, type ViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon, type IconName} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';

export interface Tab {
  label: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

/** The bar covers this much of the screen above it, so that content shows behind its rounded corners. */
export const TAB_BAR_OVERLAP = RADII.hero;

/** iOS ignores the `tab` and `tablist` roles. VoiceOver announces the children of a `tabbar` view as tabs. */
const TAB_LIST_PROPS = Platform.select<ViewProps>({
  ios: {accessibilityRole: 'tabbar', collapsable: false},
  default: {role: 'tablist'},
});

export function TabBar({tabs}: {tabs: Tab[]}): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.hero, paddingBottom: insets.bottom},
      ]}>
      <View {...TAB_LIST_PROPS} style={styles.tabs}>
        {tabs.map(({label, icon, isSelected, onPress}) => {
          const color = isSelected ? 'accent' : 'heroSecondaryText';
          return (
            <Touchable
              key={icon}
              role="tab"
              aria-selected={isSelected}
              aria-label={label}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={onPress}
              style={styles.tab}>
              <View
                style={[
                  styles.indicator,
                  isSelected && {backgroundColor: colors.accentOverlay},
                ]}>
                <Icon name={icon} color={color} />
              </View>
              <Text
                variant="footnote"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: -TAB_BAR_OVERLAP,
    alignItems: 'center',
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  tabs: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: SIZES.contentWidth,
    paddingHorizontal: SPACING.tiny,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    height: SIZES.tabBar,
    paddingTop: 10,
  },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
