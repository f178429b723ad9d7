import {Notice} from '@components/molecules/Notice';
import {useAppSelector} from '@store/hooks';
import {selectEntries} from '@store/householdSelectors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RangeChoice} from '../useExportRange';

interface EmptyRangeNoticeProps {
  choice: RangeChoice;
  onChange: (choice: RangeChoice) => void;
}

export function EmptyRangeNotice({
  choice,
  onChange,
}: EmptyRangeNoticeProps): ReactElement {
  const {t} = useTranslation('export');
  const hasEntries = useAppSelector(selectEntries).length > 0;
  return hasEntries ? (
    <Notice
      isAlert
      message={t('notices.emptyRange')}
      action={{
        label: t('notices.selectAll'),
        onPress: () => onChange({...choice, kind: 'all'}),
      }}
    />
  ) : (
    <Notice message={t('notices.noEntries')} />
  );
}
