import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {SectionTitle} from '@components/atoms/SectionTitle';
import {useAnnouncement} from '@components/atoms/useAnnouncement';
import {EmptyState} from '@components/molecules/EmptyState';
import type {ImportPlan} from '@files/import/planImport';
import {useFormatter} from '@i18n/FormatterContext';
import {useNavigation} from '@react-navigation/native';
import {SyncBanner} from '@screens/shared/SyncBanner';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../mappers';
import {AdditionsCard} from './AdditionsCard';
import {ImportFrame} from './ImportFrame';

interface ResultViewProps {
  plan: ImportPlan;
  onUndo: () => void;
}

export function ResultView({plan, onUndo}: ResultViewProps): ReactElement {
  const {t} = useTranslation('import');
  const {t: translateCommon} = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const title = t('result.title', formatCount(plan.entries.length, formatter));
  useAnnouncement(title);
  return (
    <ImportFrame
      footer={
        <>
          <Button
            label={translateCommon('actions.done')}
            onPress={navigation.goBack}
          />
          <Button
            label={t('result.undo')}
            icon="undo"
            variant="secondary"
            onPress={onUndo}
          />
        </>
      }>
      <SyncBanner />
      <Card>
        <EmptyState
          icon="check-bold"
          tone="success"
          title={title}
          message={t('result.message', {
            bags: formatter.formatBags(plan.stock.bags),
          })}
        />
      </Card>
      <SectionTitle title={t('result.added')} />
      <AdditionsCard plan={plan} />
    </ImportFrame>
  );
}
