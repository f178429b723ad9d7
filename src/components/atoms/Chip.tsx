import {RADII, SIZES, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ControlBackgroundContext} from './ControlBackgroundContext';
import {Icon, type IconName} from './Icon';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Set it, true or false, on each chip of a single choice. */
  isSelected?: boolean;
  /** Shows that a press opens a list. */
  isDropdown?: boolean;
  /** Shows the chip as an active filter, with a button that clears it. */
  onClear?: () => void;
  icon?: IconName;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  isDropdown,
  onClear,
  icon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const controlBackground = useContext(ControlBackgroundContext);
  const isFilled = isSelected || onClear !== undefined;
  const isRadio = isSelected !== undefined && !isDropdown && !onClear;
  const color = isFilled ? 'onPrimary' : 'text';
  return (
    <View style={styles.container}>
      <Touchable
        role={isRadio ? 'radio' : 'button'}
        aria-checked={isRadio ? isSelected : undefined}
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={styles.target}>
        <View
          style={[
            styles.pill,
            onClear && styles.clearablePill,
            {backgroundColor: colors[isFilled ? 'primary' : controlBackground]},
          ]}>
          {icon && <Icon name={icon} size={17} color={color} />}
          <Text variant="label" color={color} style={styles.label}>
            {label}
          </Text>
          {isDropdown && !onClear && (
            <Icon name="chevron-down" size={19} color={color} />
          )}
        </View>
      </Touchable>
      {onClear && (
        <IconButton
          icon="close"
          iconSize={17}
          color={color}
          label={t('controls.clear', {label})}
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row', alignItems: 'center', maxWidth: '100%'},
  target: {
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    paddingVertical: 3,
    justifyContent: 'center',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
  },
  clearablePill: {paddingRight: 38},
  label: {flexShrink: 1},
  clearButton: {marginLeft: -SIZES.touchTarget},
});
