import {showUndoToast} from '@components/organisms/toast/showToast';
import {chooseBurnSource, type BurnSource} from '@domain/quickBurn';
import {useFocusedSelector} from '@hooks/useFocusedSelector';
import {useFormatter} from '@i18n/FormatterContext';
import {useServices} from '@services/ServicesContext';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectConsumptions, selectToday} from '@store/householdSelectors';
import {deleteRecords} from '@store/recordThunks';
import {selectBurnSources} from '@store/stockSelectors';
import {burnOneBag, rememberBurnLocation} from '@store/stockThunks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {mapLastBurn} from './mappers';

interface QuickBurn {
  sources: BurnSource[];
  source: BurnSource | null;
  lastBurnText: string;
  selectSource: (source: BurnSource) => void;
  burnBag: () => void;
}

export function useQuickBurn(): QuickBurn {
  const {t} = useTranslation('stock');
  const formatter = useFormatter();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const sources = useFocusedSelector(selectBurnSources);
  const consumptions = useFocusedSelector(selectConsumptions);
  const locationId = useAppSelector(
    state => state.storage.settings.quickBurnLocationId,
  );
  // Holds until the next burn, which makes it the type last burned there.
  const [pickedBagTypeId, setPickedBagTypeId] = useState<string | null>(null);
  const source =
    sources.find(
      ({location, bagType}) =>
        location.id === locationId && bagType.id === pickedBagTypeId,
    ) ?? chooseBurnSource(sources, consumptions, locationId);

  function selectSource({location, bagType}: BurnSource): void {
    setPickedBagTypeId(bagType.id);
    dispatch(rememberBurnLocation(location.id));
  }

  function burnBag(): void {
    if (!source) {
      return;
    }
    const entryIds = dispatch(burnOneBag(source)).map(entry => entry.id);
    setPickedBagTypeId(null);
    haptics.playImpact();
    const messageKey = source.bagsInStock < 1 ? 'savedBelowZero' : 'saved';
    showUndoToast(
      t(`quickBurn.${messageKey}`, {location: source.location.name}),
      () => dispatch(deleteRecords(entryIds)),
    );
  }

  return {
    sources,
    source,
    lastBurnText: mapLastBurn(consumptions, today, t, formatter),
    selectSource,
    burnBag,
  };
}
