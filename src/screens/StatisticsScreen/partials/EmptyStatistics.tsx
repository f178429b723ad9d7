import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function EmptyStatistics(): ReactElement {
  const {t} = useTranslation(['statistics', 'stock']);
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState title={t('empty.title')} message={t('empty.message')}>
        <Button
          variant="purchase"
          icon="cart-outline"
          label={t('stock:addEntry.purchase.label')}
          onPress={() => navigation.navigate('PurchaseForm')}
        />
      </EmptyState>
    </Card>
  );
}
