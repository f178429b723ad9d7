import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {StackScreen} from '@components/templates/StackScreen';
import {NUMBER_LIMITS} from '@domain/limits';
import {useFocusedSelector} from '@hooks/useFocusedSelector';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BasisList} from './partials/BasisList';
import {OrderHero} from './partials/OrderHero';
import {ReminderCard} from './partials/ReminderCard';
import {SpendingCard} from './partials/SpendingCard';
import {StockCurveCard} from './partials/StockCurveCard';
import {selectOutlook} from './selectors';

export function OutlookScreen(): ReactElement {
  const {t} = useTranslation(['forecast', 'stock']);
  const navigation = useNavigation();
  const outlook = useFocusedSelector(selectOutlook);
  const orderBags = Math.min(
    outlook?.order.bags ?? 0,
    NUMBER_LIMITS.purchaseBags.max,
  );

  return (
    <StackScreen
      title={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button
          variant="purchase"
          label={t('stock:addEntry.purchase.label')}
          onPress={() =>
            navigation.navigate('PurchaseForm', {bags: orderBags || undefined})
          }
        />
      }>
      {outlook ? (
        <>
          <OrderHero outlook={outlook} />
          <StockCurveCard outlook={outlook} />
          <ReminderCard />
          <SpendingCard outlook={outlook} />
          <BasisList basis={outlook.forecast.basis} />
        </>
      ) : (
        <>
          <Card>
            <EmptyState title={t('empty.title')} message={t('empty.message')} />
          </Card>
          <ReminderCard />
        </>
      )}
    </StackScreen>
  );
}
