import {FloatingButton} from '@components/atoms/FloatingButton';
import {useOverlay} from '@components/organisms/useOverlay';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AddEntrySheet} from './AddEntrySheet';

export function AddEntryButton(): ReactElement {
  const {t} = useTranslation('stock');
  const overlay = useOverlay();
  return (
    <>
      <FloatingButton label={t('addEntry.title')} onPress={overlay.open} />
      <AddEntrySheet overlay={overlay} title={t('addEntry.title')} />
    </>
  );
}
