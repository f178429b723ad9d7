import {RADII, SIZES, SPACING} from '@theme/metrics';
import {TINTS, type Tone} from '@theme/tones';
import {useTheme} from '@theme/useTheme';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../atoms/Button';
import {Icon, type IconName} from '../atoms/Icon';
import {Text} from '../atoms/Text';
import {Touchable} from '../atoms/Touchable';
import {useAnnouncement} from '../atoms/useAnnouncement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  /** Defaults to the icon of `tone`. */
  icon?: IconName;
  action?: {label: string; onPress: () => void};
  /** Makes the message a button that opens its details. */
  onPress?: () => void;
  /** Has screen readers speak the message when it appears. Defaults to true for `danger`. */
  isAlert?: boolean;
}

const ICONS_BY_TONE: Record<Tone, IconName> = {
  neutral: 'information-outline',
  purchase: 'cart-outline',
  consumption: 'fire',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  success: 'check-circle-outline',
};

export function Notice({
  message,
  tone = 'neutral',
  icon = ICONS_BY_TONE[tone],
  action,
  onPress,
  isAlert = tone === 'danger',
}: NoticeProps): ReactElement {
  const {colors} = useTheme();
  const {background, foreground} = TINTS[tone];
  useAnnouncement(isAlert ? message : undefined);
  const content = (
    <>
      <Icon name={icon} size={19} color={foreground} />
      <Text variant="label" color={foreground} style={styles.message}>
        {message}
      </Text>
    </>
  );
  return (
    <View style={[styles.notice, {backgroundColor: colors[background]}]}>
      {onPress ? (
        <Touchable
          aria-label={message}
          onPress={() => onPress()}
          style={[styles.content, styles.action]}>
          {content}
          <Icon name="chevron-right" size={18} color={foreground} />
        </Touchable>
      ) : (
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          style={styles.content}>
          {content}
        </View>
      )}
      {action && (
        <Button
          {...action}
          variant="text"
          textColor={foreground}
          trailingIcon="chevron-right"
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
  content: {
    flexGrow: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: SIZES.touchTarget,
    paddingVertical: 10,
  },
  message: {flex: 1},
  action: {marginRight: -SPACING.small},
});
