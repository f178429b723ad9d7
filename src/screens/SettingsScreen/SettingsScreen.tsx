import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionTitle} from '@components/atoms/SectionTitle';
import {Text} from '@components/atoms/Text';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {useOverlay} from '@components/organisms/useOverlay';
import {TabScreen} from '@components/templates/TabScreen';
import {useSyncRefresh} from '@hooks/useSyncRefresh';
import {SignOutDialog} from '@screens/shared/SignOutDialog';
import {SyncBanner} from '@screens/shared/SyncBanner';
import {useAppSelector} from '@store/hooks';
import {selectProfile} from '@store/householdSelectors';
import {version} from '../../../package.json';
import {HeatingSettings} from './partials/HeatingSettings';
import {PreferenceSettings} from './partials/PreferenceSettings';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const {email} = useAppSelector(selectProfile);
  const refresh = useSyncRefresh();
  const signOutDialog = useOverlay();
  return (
    <TabScreen
      title={t('common:tabs.settings')}
      subtitle={email}
      banner={<SyncBanner />}
      refresh={refresh}>
      <SectionTitle variant="overline" title={t('sections.heating')} />
      <HeatingSettings />
      <SectionTitle variant="overline" title={t('sections.preferences')} />
      <PreferenceSettings />
      <SectionTitle variant="overline" title={t('sections.data')} />
      <ListCard>
        <ListRow
          icon="export-variant"
          label={t('rows.export')}
          value={t('rows.exportFormats')}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          icon="tray-arrow-down"
          label={t('rows.import')}
          value={t('rows.importFormats')}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon="shield-check-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </ListCard>
      <SectionTitle variant="overline" title={t('sections.account')} />
      <ListCard>
        <ListRow
          icon="logout"
          label={t('rows.signOut')}
          onPress={signOutDialog.open}
        />
        <ListRow
          icon="trash-can-outline"
          label={t('rows.deleteAccount')}
          isDanger
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListCard>
      <Text variant="caption" color="secondaryText" align="center">
        {t('version', {version})}
      </Text>
      <SignOutDialog overlay={signOutDialog} />
    </TabScreen>
  );
}
