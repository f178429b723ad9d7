import {RADII, SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../atoms/IconButton';
import {Text} from '../atoms/Text';
import {Overlay, type OverlayControls} from './Overlay';
import {useSheetMotion} from './useSheetMotion';

interface SheetProps extends OverlayControls {
  title: string;
  /** Buttons that stay visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A component of its own, so that a closed sheet creates no animation or gesture. */
function SheetPanel({
  title,
  footer,
  isVisible,
  onClose,
  children,
}: SheetProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {panelStyle, dragHandlers} = useSheetMotion(isVisible, onClose);
  return (
    <Animated.View
      style={[
        styles.panel,
        {
          backgroundColor: colors.surface,
          marginTop: insets.top + SPACING.section,
          paddingBottom: insets.bottom,
        },
        panelStyle,
      ]}>
      <View {...dragHandlers}>
        <View style={[styles.handle, {backgroundColor: colors.border}]} />
        <View style={styles.header}>
          <Text role="heading" variant="section" style={styles.title}>
            {title}
          </Text>
          <IconButton
            icon="close"
            iconSize={22}
            color="secondaryText"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </Animated.View>
  );
}

export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay {...props} label={props.title} position="flex-end">
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.contentWidth,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.large,
    paddingRight: SPACING.small,
  },
  title: {flex: 1, paddingVertical: SPACING.small},
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gutter,
  },
});
