import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function NoStockCard(): ReactElement {
  const {t} = useTranslation('stock');
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState title={t('empty.title')} message={t('empty.message')}>
        <Button
          variant="purchase"
          icon="cart-outline"
          label={t('addEntry.purchase.label')}
          onPress={() => navigation.navigate('PurchaseForm')}
        />
        <Button
          variant="text"
          label={t('empty.openingStock')}
          onPress={() =>
            navigation.navigate('CountStock', {isOpeningStock: true})
          }
        />
      </EmptyState>
    </Card>
  );
}
