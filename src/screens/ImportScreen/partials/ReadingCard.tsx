import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {PickerRow} from '@components/organisms/PickerRow';
import {toGrams} from '@domain/units';
import {hasColumn} from '@files/import/columns';
import {getFallbackItems} from '@files/import/ImportCatalog';
import type {ImportSettings} from '@files/import/types';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {
  selectActiveBagTypes,
  selectActiveLocations,
} from '@store/householdSelectors';
import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {findRole, formatShortList, listAnswers, listColumns} from '../mappers';
import type {Review} from '../steps';

export interface ReadingCardProps {
  review: Review;
  onChange: (choices: Partial<ImportSettings>) => void;
  onEditColumns: () => void;
  onPickFile: () => void;
}

const TOPIC_ICONS = {
  dateOrder: 'calendar-outline',
  decimalSign: 'decimal',
  kindRule: 'swap-vertical',
} as const;

/** Everything that was assumed or answered about the file, for the user to change. */
export function ReadingCard({
  review: {source, settings, ambiguities},
  onChange,
  onEditColumns,
  onPickFile,
}: ReadingCardProps): ReactElement {
  const {t} = useTranslation('import');
  const formatter = useFormatter();
  const locations = useAppSelector(selectActiveLocations);
  const bagTypes = useAppSelector(selectActiveBagTypes);
  const locationId = useAppSelector(
    state => getFallbackItems(state.household, settings).location.id,
  );
  const bagTypeId = useAppSelector(
    state => getFallbackItems(state.household, settings).bagType.id,
  );
  const {mapping} = settings;
  const columns = useMemo(
    () => listColumns(source.sheet, t),
    [source.sheet, t],
  );
  const ignoredNames = columns
    .filter(({index}) => !findRole(mapping, index))
    .map(({name}) => name);

  return (
    <ListCard>
      <ListRow
        icon="file-delimited-outline"
        label={t('preview.file')}
        value={source.fileName}
        onPress={onPickFile}
      />
      <ListRow
        icon="table-large"
        label={t('preview.columns')}
        description={
          ignoredNames.length > 0
            ? t('preview.ignoredColumns', {
                names: formatShortList(ignoredNames),
              })
            : undefined
        }
        value={t('preview.columnsUsed', {
          used: columns.length - ignoredNames.length,
          total: columns.length,
        })}
        onPress={onEditColumns}
      />
      {ambiguities.map(question => (
        <PickerRow
          key={question.topic}
          icon={TOPIC_ICONS[question.topic]}
          label={t(`questions.${question.topic}.label`)}
          options={listAnswers(question, settings, formatter, t)}
          value={settings[question.topic]}
          onChange={answer => onChange({[question.topic]: answer})}
        />
      ))}
      {!hasColumn(mapping, 'location') && (
        <PickerRow
          icon="warehouse"
          label={t('columns.location')}
          options={locations.map(({id, name}) => ({value: id, label: name}))}
          value={locationId}
          onChange={id => onChange({locationId: id})}
        />
      )}
      {!hasColumn(mapping, 'bagType', 'bagWeight') && (
        <PickerRow
          icon="layers-triple"
          label={t('columns.bagType')}
          options={bagTypes.map(({id, name, weightKg}) => ({
            value: id,
            label: `${name} · ${formatter.formatWeight(toGrams(weightKg))}`,
          }))}
          value={bagTypeId}
          onChange={id => onChange({bagTypeId: id})}
        />
      )}
    </ListCard>
  );
}
