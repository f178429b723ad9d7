import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {LogoMark} from '@components/atoms/LogoMark';
import {Text} from '@components/atoms/Text';
import {screenStyles} from '@components/templates/screenStyles';
import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

const APP_NAME = 'Pelletry';
/** Below this window height the logo stands beside the name, so that the form fits. */
const COMPACT_HEIGHT = 760;

export function WelcomeHero(): ReactElement {
  const {t} = useTranslation('account');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  return (
    <View
      style={[
        styles.hero,
        {backgroundColor: colors.hero, paddingTop: insets.top},
      ]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View
        style={[
          screenStyles.column,
          styles.content,
          !isCompact && styles.tallContent,
        ]}>
        <View style={isCompact ? styles.compactBrand : styles.brand}>
          <LogoMark size={isCompact ? 48 : 72} />
          <Text
            role="heading"
            variant="title"
            color="onHero"
            style={styles.name}>
            {APP_NAME}
          </Text>
        </View>
        <Text
          color="heroSecondaryText"
          maxFontSizeMultiplier={1.4}
          style={!isCompact && styles.tagline}>
          {t('welcome.tagline')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {borderBottomLeftRadius: 32, borderBottomRightRadius: 32},
  content: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.section,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.large,
  },
  tallContent: {gap: SPACING.tiny, paddingTop: 64, paddingBottom: 32},
  brand: {gap: SPACING.large},
  compactBrand: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  name: {fontSize: 38, lineHeight: 46, letterSpacing: -1.2},
  tagline: {maxWidth: 290, fontSize: 17, lineHeight: 23},
});
