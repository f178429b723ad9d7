import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

interface SwipeToDeleteProps {
  /** The swipe was released short of deleting. */
  onCancel: () => void;
  onDelete: () => void;
  children: ReactNode;
}

const DELETE_DISTANCE = 110;

function DeleteBackground({
  progress,
}: {
  progress: SharedValue<number>;
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  // Under a closed row the colour would show at the card's anti-aliased corners.
  const visibility = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.background, {backgroundColor: colors.danger}, visibility]}>
      <View style={styles.label}>
        <Icon name="trash-can-outline" color="onDanger" />
        <Text variant="footnote" color="onDanger">
          {t('actions.delete')}
        </Text>
      </View>
    </Animated.View>
  );
}

function renderDeleteBackground(progress: SharedValue<number>): ReactElement {
  return <DeleteBackground progress={progress} />;
}

/** Deletes on release, so a row never rests in the open position. */
export function SwipeToDelete({
  onCancel,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  // The list recycles this component for another entry, which needs a closed Swipeable.
  const [deleteCount, setDeleteCount] = useState(0);
  return (
    <Swipeable
      key={deleteCount}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteBackground}
      onSwipeableWillClose={onCancel}
      onSwipeableWillOpen={() => {
        setDeleteCount(deleteCount + 1);
        onDelete();
      }}>
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  background: {flex: 1, alignItems: 'flex-end', justifyContent: 'center'},
  label: {alignItems: 'center', gap: 2, paddingHorizontal: SPACING.section},
});
