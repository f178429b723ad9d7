import {ENTRY_APPEARANCE} from '@components/entryAppearance';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {toGrams} from '@domain/units';
import type {ImportPlan} from '@files/import/planImport';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount, formatShortList, summarizeKinds} from '../mappers';

export function AdditionsCard({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation('import');
  const {t: translateCommon} = useTranslation();
  const formatter = useFormatter();
  const {newLocations, newBagTypes} = plan;
  const bagTypeNames = newBagTypes.map(({name, weightKg}) => {
    const weight = formatter.formatWeight(toGrams(weightKg));
    return name === weight ? name : `${name} (${weight})`;
  });
  return (
    <ListCard>
      {summarizeKinds(plan.entries).map(({kind, entryCount, bags}) => (
        <ListRow
          key={kind}
          icon={ENTRY_APPEARANCE[kind].icon}
          iconTone={ENTRY_APPEARANCE[kind].tone}
          label={translateCommon(`entryKinds.${kind}`)}
          description={t(
            'preview.entryCount',
            formatCount(entryCount, formatter),
          )}
          value={formatter.formatBags(kind === 'consumption' ? -bags : bags, {
            isSigned: kind !== 'transfer',
          })}
        />
      ))}
      {newLocations.length > 0 && (
        <ListRow
          icon="warehouse"
          iconTone="neutral"
          label={t('preview.newLocations', {count: newLocations.length})}
          description={formatShortList(newLocations.map(({name}) => name))}
        />
      )}
      {newBagTypes.length > 0 && (
        <ListRow
          icon="layers-triple"
          iconTone="neutral"
          label={t('preview.newBagTypes', {count: newBagTypes.length})}
          description={formatShortList(bagTypeNames)}
        />
      )}
    </ListCard>
  );
}
