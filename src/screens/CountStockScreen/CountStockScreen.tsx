import {Button} from '@components/atoms/Button';
import {ListCard} from '@components/molecules/ListCard';
import {Notice} from '@components/molecules/Notice';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {StackScreen} from '@components/templates/StackScreen';
import {useFormatter} from '@i18n/FormatterContext';
import type {HouseholdParamList} from '@navigation/routes';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {BagTypeRow} from '../shared/entryForm/BagTypeRow';
import {LocationRow} from '../shared/entryForm/LocationRow';
import {NoteRow} from '../shared/entryForm/NoteRow';
import {CountField} from './partials/CountField';
import {ShortfallCause} from './partials/ShortfallCause';
import {SyncNotice} from './partials/SyncNotice';
import {useCountStockScreen} from './useCountStockScreen';
import {useCountSync} from './useCountSync';

export function CountStockScreen({
  navigation,
  route: {params: {locationId, isOpeningStock = false} = {}},
}: NativeStackScreenProps<HouseholdParamList, 'CountStock'>): ReactElement {
  const {t} = useTranslation('entries');
  const formatter = useFormatter();
  const sync = useCountSync();
  const {count, dialogProps, saveCount, next} = useCountStockScreen(
    locationId,
    isOpeningStock,
  );
  const isSyncing = sync.status === 'syncing';
  const difference =
    count.countedBags === null ? 0 : count.countedBags - count.recordedBags;
  return (
    <FormProvider {...count.form}>
      <StackScreen
        title={t(isOpeningStock ? 'count.openingTitle' : 'count.title')}
        onBack={navigation.goBack}
        footer={
          <>
            {next && (
              <Button
                variant="secondary"
                label={t('count.saveAndContinue', {name: next.name})}
                isDisabled={isSyncing}
                onPress={next.saveAndContinue}
              />
            )}
            <Button
              label={t('count.save')}
              isBusy={isSyncing}
              onPress={saveCount}
            />
          </>
        }>
        <CountField count={count} isOpeningStock={isOpeningStock} />
        <SyncNotice {...sync} />
        {difference < 0 && (
          <ShortfallCause
            missingBags={-difference}
            firstBurnDay={count.firstBurnDay}
          />
        )}
        {difference > 0 && !isOpeningStock && (
          <Notice
            message={t('count.surplus', {
              bags: formatter.formatBags(difference),
            })}
          />
        )}
        <ListCard>
          <LocationRow />
          <BagTypeRow followsLocation />
          <NoteRow />
        </ListCard>
        {isOpeningStock && <Notice message={t('count.openingHint')} />}
      </StackScreen>
      <DiscardDialog {...dialogProps} />
    </FormProvider>
  );
}
