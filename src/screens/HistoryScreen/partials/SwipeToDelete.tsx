import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

interface SwipeToDeleteProps {
  onDelete: () => void;
  children: ReactNode;
}

const DELETE_DISTANCE = 110;

function DeleteBackground(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.background, {backgroundColor: colors.danger}]}>
      <View style={styles.label}>
        <Icon name="trash-can-outline" color="onDanger" />
        <Text variant="footnote" color="onDanger">
          {t('actions.delete')}
        </Text>
      </View>
    </View>
  );
}

function renderDeleteBackground(): ReactElement {
  return <DeleteBackground />;
}

/** Deletes on release, so a row never rests in the open position. */
export function SwipeToDelete({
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
