import type {Option} from '@components/organisms/OptionSheet';
import type {EntryFields, EntryKind} from '@domain/records';
import {toCents} from '@domain/units';
import {hasColumn} from '@files/import/columns';
import {parseDate} from '@files/import/dateCell';
import {listSampleRows} from '@files/import/columnContent';
import {parseAmount} from '@files/import/numberCell';
import type {Question} from '@files/import/resolveSettings';
import {
  COLUMN_ROLES,
  DATE_ORDERS,
  DECIMAL_SIGNS,
  KIND_RULES,
  type ColumnMapping,
  type ColumnRole,
  type ImportSettings,
  type Sheet,
} from '@files/import/types';
import type {Formatter} from '@i18n/formatter';
import type {TFunction} from 'i18next';

type Translate = TFunction<'import'>;

export type Answer = ImportSettings[Question['topic']];

export interface ColumnSummary {
  index: number;
  name: string;
  samples: string;
}

export interface KindSummary {
  kind: EntryKind;
  entryCount: number;
  bags: number;
}

const ENTRY_KINDS: EntryKind[] = [
  'purchase',
  'consumption',
  'transfer',
  'adjustment',
];
const MAX_SAMPLES_LENGTH = 32;
const MAX_LISTED_COUNT = 8;

/** Options for a plural message that shows its `count` as a formatted `number`. */
export function formatCount(
  count: number,
  formatter: Formatter,
): {count: number; number: string} {
  return {count, number: formatter.formatNumber(count)};
}

export function formatShortList(items: readonly (string | number)[]): string {
  const text = items.slice(0, MAX_LISTED_COUNT).join(', ');
  return items.length > MAX_LISTED_COUNT ? `${text}…` : text;
}

function formatSamples(sheet: Sheet, index: number): string {
  const [first = '', ...others] = new Set(
    listSampleRows(sheet, index).map(cells => cells[index]),
  );
  let text = first.slice(0, MAX_SAMPLES_LENGTH);
  for (const sample of others.slice(0, 2)) {
    const longerText = `${text} · ${sample}`;
    text = longerText.length <= MAX_SAMPLES_LENGTH ? longerText : text;
  }
  return text;
}

/** Lists the columns that have a value. */
export function listColumns(sheet: Sheet, t: Translate): ColumnSummary[] {
  return sheet.header
    .map((name, index) => ({
      index,
      name: name || t('mapping.unnamed', {number: index + 1}),
      samples: formatSamples(sheet, index),
    }))
    .filter(column => column.samples !== '');
}

export function findRole(
  mapping: ColumnMapping,
  index: number,
): ColumnRole | null {
  return COLUMN_ROLES.find(role => mapping[role] === index) ?? null;
}

/** Each description shows what the question's example means with that answer. */
export function listAnswers(
  question: Question,
  {mapping}: ImportSettings,
  formatter: Formatter,
  t: Translate,
): Option<Answer>[] {
  function createOption(
    value: NonNullable<Answer>,
    description: string,
  ): Option<Answer> {
    return {value, label: t(`answers.${value}`), description};
  }

  switch (question.topic) {
    case 'dateOrder':
      return DATE_ORDERS.map(order =>
        createOption(
          order,
          formatter.formatDayWithYear(
            parseDate(question.example)?.[order] ?? 0,
            'long',
          ),
        ),
      );
    case 'decimalSign':
      return DECIMAL_SIGNS.map(sign =>
        createOption(
          sign,
          formatter.formatEditableNumber(
            parseAmount(question.example, sign)?.value ?? 0,
          ),
        ),
      );
    case 'kindRule':
      return KIND_RULES.filter(
        rule =>
          rule !== 'byPrice' || hasColumn(mapping, 'totalPrice', 'bagPrice'),
      ).map(rule => createOption(rule, t(`kindRules.${rule}`)));
  }
}

export function summarizeKinds(entries: readonly EntryFields[]): KindSummary[] {
  return ENTRY_KINDS.map(kind => {
    const entriesOfKind = entries.filter(entry => entry.kind === kind);
    return {
      kind,
      entryCount: entriesOfKind.length,
      bags: entriesOfKind.reduce((sum, entry) => sum + entry.bags, 0),
    };
  }).filter(summary => summary.entryCount > 0);
}

export function sumSpentCents(entries: readonly EntryFields[]): number {
  return entries.reduce(
    (sum, entry) =>
      sum + (entry.kind === 'purchase' ? toCents(entry.totalPrice) : 0),
    0,
  );
}
