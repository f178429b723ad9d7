import {RADII, SHADOWS, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Divider} from '../atoms/Divider';
import {Text} from '../atoms/Text';
import {HeroFigure, type HeroFigureProps} from '../molecules/HeroFigure';

interface HeroCardProps {
  overline: string;
  value: string;
  unit?: string;
  /** Beside the overline; usually a `Badge`. */
  badge?: ReactNode;
  /** The same quantity in another unit, at the end of the value's line. */
  aside?: string;
  /** A line under the value. */
  caption?: string;
  /** Above the figures. */
  figuresCaption?: string;
  /** Up to three. */
  figures?: HeroFigureProps[];
  /** Under the figures. */
  children?: ReactNode;
  testID?: string;
}

const FULL_SIZE_CHARACTER_COUNT = 6;
/** A narrower window gets less padding, so that three figures stay on one line. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

export function HeroCard({
  overline,
  value,
  unit,
  badge,
  aside,
  caption,
  figuresCaption,
  figures = [],
  children,
  testID,
}: HeroCardProps): ReactElement {
  const {colors} = useTheme();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  return (
    <View
      testID={testID}
      style={[
        styles.card,
        isNarrow && styles.narrowCard,
        {backgroundColor: colors.hero},
      ]}>
      <View style={[styles.line, styles.header]}>
        <Text variant="overline" color="accent" style={styles.text}>
          {overline}
        </Text>
        {badge}
      </View>
      <View accessible style={styles.line}>
        <Text
          variant="display"
          color="onHero"
          style={[
            styles.text,
            value.length > FULL_SIZE_CHARACTER_COUNT && styles.longValue,
          ]}>
          {unit ? `${value} ` : value}
          {unit ? (
            <Text
              variant="section"
              weight="semiBold"
              color="onHero"
              style={styles.unit}>
              {unit}
            </Text>
          ) : null}
        </Text>
        {aside ? (
          <Text variant="section" color="heroSecondaryText">
            {aside}
          </Text>
        ) : null}
      </View>
      {caption ? (
        <Text weight="medium" color="heroSecondaryText">
          {caption}
        </Text>
      ) : null}
      {figures.length > 0 && (
        <View style={styles.footer}>
          <Divider color="heroOverlay" />
          {figuresCaption ? (
            <Text variant="label" color="accent" style={styles.figuresCaption}>
              {figuresCaption}
            </Text>
          ) : null}
          <View style={styles.line}>
            {figures.map(figure => (
              <HeroFigure key={figure.label} {...figure} />
            ))}
          </View>
          {children}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.large,
    paddingBottom: SPACING.gutter,
    borderRadius: RADII.hero,
    boxShadow: SHADOWS.hero,
  },
  narrowCard: {paddingHorizontal: SPACING.gutter},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
    rowGap: SPACING.tiny,
  },
  header: {alignItems: 'center'},
  text: {maxWidth: '100%'},
  longValue: {fontSize: 36},
  // Android applies a nested span's line height to the whole line.
  unit: {lineHeight: undefined},
  footer: {gap: SPACING.gap, marginTop: SPACING.gutter},
  figuresCaption: {marginBottom: -SPACING.small},
});
