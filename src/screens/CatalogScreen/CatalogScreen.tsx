import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '@components/atoms/Button';
import {SectionTitle} from '@components/atoms/SectionTitle';
import {Text} from '@components/atoms/Text';
import {ListCard} from '@components/molecules/ListCard';
import {Notice} from '@components/molecules/Notice';
import {StackScreen} from '@components/templates/StackScreen';
import {filterActive} from '@domain/catalog';
import type {CatalogItem} from '@domain/records';
import type {HouseholdParamList} from '@navigation/routes';
import {CATALOG_KINDS} from '@screens/shared/catalog/catalogKinds';
import {useAppSelector} from '@store/hooks';
import {SPACING} from '@theme/metrics';
import {CatalogRow} from './partials/CatalogRow';

function renderRow(item: CatalogItem): ReactElement {
  return <CatalogRow key={item.id} item={item} />;
}

/** The list of bag types or of locations. */
export function CatalogScreen({
  navigation,
  route,
}: NativeStackScreenProps<HouseholdParamList, 'Catalog'>): ReactElement {
  const {t} = useTranslation('settings');
  const {kind} = route.params;
  const {formRoute, selectItems} = CATALOG_KINDS[kind];
  const items = useAppSelector(selectItems);
  const activeItems = filterActive(items);
  const archivedItems = items.filter(item => item.archived);
  return (
    <StackScreen
      title={t(`${kind}.title`)}
      onBack={navigation.goBack}
      footer={
        <Button
          icon="plus"
          label={t(`${kind}.add`)}
          onPress={() => navigation.navigate(formRoute)}
        />
      }>
      <Text color="secondaryText" style={styles.intro}>
        {t(`${kind}.intro`)}
      </Text>
      {activeItems.length > 0 ? (
        <ListCard>{activeItems.map(renderRow)}</ListCard>
      ) : (
        // Two phones can each archive one of the last two items.
        <Notice tone="warning" message={t(`${kind}.noneActive`)} />
      )}
      {archivedItems.length > 0 && (
        <>
          <SectionTitle
            variant="overline"
            title={t('catalog.archivedSection')}
          />
          <ListCard>{archivedItems.map(renderRow)}</ListCard>
        </>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  intro: {paddingHorizontal: SPACING.tiny},
});
