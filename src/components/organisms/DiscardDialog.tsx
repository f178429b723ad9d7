import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from './Dialog';
import type {OverlayControls} from './Overlay';

export interface DiscardDialogProps extends OverlayControls {
  onConfirm: () => void;
}

export function DiscardDialog(props: DiscardDialogProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Dialog
      {...props}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      isDanger
    />
  );
}
