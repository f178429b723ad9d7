import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {useNavigation} from '@react-navigation/native';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

interface EmptyHistoryProps {
  /** True if only the filters empty the list. */
  hasEntries: boolean;
  onClearFilters: () => void;
}

export function EmptyHistory({
  hasEntries,
  onClearFilters,
}: EmptyHistoryProps): ReactElement {
  const {t} = useTranslation(['history', 'entries']);
  const navigation = useNavigation();
  return hasEntries ? (
    <Card style={styles.belowFilters}>
      <EmptyState
        icon="filter-off-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}>
        <Button
          variant="secondary"
          label={t('noMatch.action')}
          onPress={onClearFilters}
        />
      </EmptyState>
    </Card>
  ) : (
    <Card>
      <EmptyState title={t('empty.title')} message={t('empty.message')}>
        <Button
          variant="purchase"
          icon="cart-outline"
          label={t('entries:purchase.addTitle')}
          onPress={() => navigation.navigate('PurchaseForm')}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  belowFilters: {marginTop: SPACING.small},
});
