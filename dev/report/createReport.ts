import {formatIsoDate, getLocalDate, type Day} from '@domain/calendar';
import {getGramsPerDay} from '@domain/dailyRate';
import {sumPurchases} from '@domain/statistics/totals';
import {getStockQuantity} from '@domain/stock';
import {fromCents, fromGrams} from '@domain/units';
import {setColumnRole} from '@files/import/columns';
import {
  describeFileError,
  describeRowProblem,
} from '@files/import/describeErrors';
import {FileError} from '@files/import/errors';
import {matchColumns} from '@files/import/matchColumns';
import {listDrafts, planImport} from '@files/import/planImport';
import {readSheet} from '@files/import/readSheet';
import {resolveSettings, type Question} from '@files/import/resolveSettings';
import type {ImportSettings, Sheet} from '@files/import/types';
import type {PickedDocument} from '@services/services';
import type {RootState} from '@store/createStore';
import {selectForecast} from '@store/forecastSelectors';
import {selectPurchases} from '@store/householdSelectors';
import {saveRecords} from '@store/recordThunks';
import {
  selectDailyRate,
  selectRestock,
  selectRunOut,
  selectStock,
} from '@store/stockSelectors';
import {createFakeServices} from '../fakes/createFakeServices';
import {FakeClock} from '../fakes/FakeClock';
import {SetupError} from '../SetupError';
import {createEnglishFormatter} from '../testing/createEnglishFormatter';
import {openTestStore} from '../testing/openTestStore';
import {
  buildBagType,
  buildLocation,
  buildProfile,
} from '../testing/recordBuilders';
import type {ReportOptions} from './parseArguments';

const formatter = createEnglishFormatter();

function ignoreProgress(): void {}

function describeQuestion(question: Question): string {
  switch (question.topic) {
    case 'dateOrder':
      return `The date "${question.example}" is ambiguous. Pass --date-order dayFirst or monthFirst.`;
    case 'decimalSign':
      return `The number "${question.example}" is ambiguous. Pass --decimal-sign point or comma.`;
    case 'kindRule':
      return 'No column says whether bags were bought or burned. Pass --kind purchase, consumption or byPrice.';
  }
}

async function readSheetOrFail(document: PickedDocument): Promise<Sheet> {
  try {
    return await readSheet(document, ignoreProgress);
  } catch (error) {
    if (!(error instanceof FileError)) {
      throw error;
    }
    const {title, message} = describeFileError(error, formatter);
    throw new SetupError(`${title}. ${message}`);
  }
}

function getSettings(sheet: Sheet, options: ReportOptions): ImportSettings {
  let mapping = matchColumns(sheet);
  for (const {index, role} of options.columnRoles) {
    if (index >= sheet.header.length) {
      throw new SetupError(
        `--column ${index + 1}: the file has ${sheet.header.length} columns`,
      );
    }
    mapping = setColumnRole(mapping, index, role);
  }
  const {settings, missingColumn, question} = resolveSettings(sheet, {
    ...options.answers,
    mapping,
  });
  if (missingColumn) {
    throw new SetupError(
      `No ${missingColumn} column was found. Pass --column NUMBER=${missingColumn}.`,
    );
  }
  if (question) {
    throw new SetupError(describeQuestion(question));
  }
  return settings;
}

function formatDay(day: Day | null): string | null {
  return day === null ? null : formatIsoDate(day);
}

function toKilograms(grams: number): number {
  return fromGrams(Math.round(grams));
}

function listFigures(state: RootState): Record<string, unknown> {
  const stock = selectStock(state);
  const dailyRate = selectDailyRate(state);
  const runOut = selectRunOut(state);
  const forecast = selectForecast(state);
  return {
    stockBags: stock.bags,
    stockKg: fromGrams(stock.grams),
    totalSpend: fromCents(sumPurchases(selectPurchases(state)).cents),
    dailyRateKg: dailyRate && toKilograms(getGramsPerDay(dailyRate)),
    runOutStatus: runOut.status,
    runOutDate: formatDay(runOut.status === 'estimated' ? runOut.day : null),
    restockBags: selectRestock(state)?.bags ?? null,
    forecast: {
      remainingDemandKg: forecast && toKilograms(forecast.remainingDemandGrams),
      runOutDate: formatDay(forecast?.runOutDay ?? null),
    },
    locations: state.household.locations
      .filter(({id}) =>
        stock.holdings.some(holding => holding.locationId === id),
      )
      .map(({id, name}) => ({
        name,
        stockBags: getStockQuantity(stock, {locationId: id}).bags,
      })),
  };
}

function nameColumns(
  sheet: Sheet,
  {mapping}: ImportSettings,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(mapping).map(([role, index]) => [
      role,
      `${index + 1} ${sheet.header[index]}`.trim(),
    ]),
  );
}

/** Imports the document's valid rows into an empty household, and returns its figures. */
export async function createReport(
  document: PickedDocument,
  options: ReportOptions,
): Promise<Record<string, unknown>> {
  const sheet = await readSheetOrFail(document);
  const settings = getSettings(sheet, options);
  const clock = new FakeClock(getLocalDate(options.today, 12));
  const store = await openTestStore(
    [
      buildProfile(options.season),
      buildBagType({weightKg: options.bagWeightKg}),
      buildLocation({name: 'Main storage'}),
    ],
    createFakeServices({clock}),
  );
  const context = {
    household: store.getState().household,
    today: options.today,
    formatter,
  };
  const plan = await planImport(sheet, settings, context, ignoreProgress);
  store.dispatch(saveRecords(listDrafts(plan, clock.getTime())));

  return {
    entryCount: plan.entries.length,
    errors: plan.errors.map(error => ({
      line: error.line,
      code: error.code,
      message: describeRowProblem(error, formatter),
    })),
    ...listFigures(store.getState()),
    unpricedPurchaseCount: plan.unpricedPurchaseCount,
    ignoredBagColumns: plan.ignoredBagColumns,
    ...(options.isVerbose && {
      columns: nameColumns(sheet, settings),
      skippedLines: plan.skippedLines,
    }),
  };
}
