import {parseIsoDate} from '@domain/calendar';
import {applyRecords, EMPTY_HOUSEHOLD, type Household} from '@domain/household';
import type {EntryFields, StoredRecord, WeightUnit} from '@domain/records';
import {createVersion} from '@domain/versions';
import {
  listDrafts,
  planImport,
  type ImportPlan,
} from '@files/import/planImport';
import {readSheet} from '@files/import/readSheet';
import {resolveSettings} from '@files/import/resolveSettings';
import type {ImportSettings, Sheet} from '@files/import/types';
import {FakeClock} from '../fakes/FakeClock';
import {completeHousehold} from './completeHousehold';
import {createEnglishFormatter} from './createEnglishFormatter';
import {createSequentialId} from './recordBuilders';

interface PlanOptions {
  household?: Household;
  choices?: Partial<ImportSettings>;
  weightUnit?: WeightUnit;
}

export const IMPORT_TODAY = parseIsoDate('2027-01-11');

export function buildHousehold(
  records: readonly StoredRecord[] = [],
): Household {
  return applyRecords(EMPTY_HOUSEHOLD, completeHousehold(records));
}

/** A string is encoded as UTF-8. */
export function readCsv(content: string | Uint8Array): Promise<Sheet> {
  const bytes = new Uint8Array(Buffer.from(content));
  return readSheet(
    {
      name: 'pellets.csv',
      byteCount: bytes.length,
      readBytes: async () => bytes,
    },
    () => undefined,
  );
}

/** Runs every step up to the preview, and rejects if the import would ask a question. */
export async function planCsv(
  content: string | Uint8Array,
  {
    household = buildHousehold(),
    choices = {},
    weightUnit = 'kg',
  }: PlanOptions = {},
): Promise<ImportPlan> {
  const sheet = await readCsv(content);
  const {settings, missingColumn, question} = resolveSettings(sheet, choices);
  if (missingColumn ?? question) {
    throw new Error(
      `Unanswered question: ${JSON.stringify(missingColumn ?? question)}`,
    );
  }
  const formatter = createEnglishFormatter(weightUnit);
  return planImport(
    sheet,
    settings,
    {household, today: IMPORT_TODAY, formatter},
    () => undefined,
  );
}

/** Returns the planned entries, and rejects if the file has a bad line. */
export async function planValidEntries(
  content: string,
  options?: PlanOptions,
): Promise<EntryFields[]> {
  const {entries, errors} = await planCsv(content, options);
  if (errors.length > 0) {
    throw new Error(`Unexpected line errors: ${JSON.stringify(errors)}`);
  }
  return entries;
}

/** Returns `household` with the file's valid rows. */
export async function importCsv(
  content: string,
  household = buildHousehold(),
): Promise<Household> {
  const time = new FakeClock().getTime();
  const drafts = listDrafts(await planCsv(content, {household}), time);
  return applyRecords(
    household,
    drafts.map(draft =>
      createVersion({id: createSequentialId(), ...draft}, undefined, time),
    ),
  );
}
