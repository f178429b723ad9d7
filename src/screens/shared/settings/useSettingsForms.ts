import {zodResolver} from '@hookform/resolvers/zod';
import {useForm, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {findDuplicate, type CatalogKind} from '@domain/catalog';
import {DEFAULT_BAG_WEIGHT_KG} from '@domain/onboarding';
import type {BagType, CatalogItem, Location} from '@domain/records';
import {getShortestWeight, toGrams} from '@domain/units';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {useFormatter} from '@i18n/FormatterContext';

export type BagTypeForm = UseFormReturn<
  {name: string; weight: string},
  unknown,
  {name: string; weightKg: number}
>;
export type LocationForm = UseFormReturn<{name: string}>;
export type BudgetForm = UseFormReturn<
  {annualBudget: string},
  unknown,
  {annualBudget: number | null}
>;

interface CatalogFormOptions<Item extends CatalogItem> {
  /** The edited item. Without it, the form creates one. */
  item?: Item;
  /** Their names are refused. */
  items?: readonly Item[];
  defaultName?: string;
}

function useUniqueNameSchema(
  kind: CatalogKind,
  {item, items = []}: CatalogFormOptions<CatalogItem>,
): z.ZodType<string, string> {
  const {t} = useTranslation('settings');
  return useFieldSchemas().nameSchema.superRefine((name, context) => {
    const duplicate = findDuplicate(items, name, item);
    if (duplicate) {
      context.addIssue(
        t(`${kind}.${duplicate.archived ? 'archivedDuplicate' : 'duplicate'}`),
      );
    }
  });
}

export function useBagTypeForm(
  options: CatalogFormOptions<BagType>,
): BagTypeForm {
  const {item, defaultName = ''} = options;
  const formatter = useFormatter();
  const schema = z
    .object({
      name: useUniqueNameSchema('bagType', options),
      weight: useFieldSchemas().weightSchema,
    })
    .transform(({name, weight}) => ({name, weightKg: weight}));
  const grams = toGrams(item?.weightKg ?? DEFAULT_BAG_WEIGHT_KG);
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      name: item?.name ?? defaultName,
      weight: formatter.formatEditableNumber(
        getShortestWeight(grams, formatter.weightUnit),
      ),
    },
  });
}

export function useLocationForm(
  options: CatalogFormOptions<Location>,
): LocationForm {
  const {item, defaultName = ''} = options;
  const schema = z.object({name: useUniqueNameSchema('location', options)});
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {name: item?.name ?? defaultName},
  });
}

export function useBudgetForm(annualBudget: number | null): BudgetForm {
  const formatter = useFormatter();
  const schema = z.object({annualBudget: useFieldSchemas().budgetSchema});
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      annualBudget:
        annualBudget === null
          ? ''
          : formatter.formatEditableNumber(
              annualBudget,
              Number.isInteger(annualBudget) ? 0 : 2,
            ),
    },
  });
}
