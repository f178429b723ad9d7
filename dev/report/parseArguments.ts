import {parseArgs} from 'node:util';
import {
  formatIsoDate,
  getLocalDay,
  parseIsoDate,
  type Day,
} from '@domain/calendar';
import {NUMBER_LIMITS} from '@domain/limits';
import {parseNumberWithinLimits} from '@domain/numberInput';
import type {SeasonMonths} from '@domain/season';
import {
  COLUMN_ROLES,
  DATE_ORDERS,
  DECIMAL_SIGNS,
  KIND_RULES,
  type ColumnRole,
  type ImportSettings,
} from '@files/import/types';
import {SetupError} from '../SetupError';

export interface ReportOptions {
  today: Day;
  season: SeasonMonths;
  bagWeightKg: number;
  isVerbose: boolean;
  answers: Pick<ImportSettings, 'dateOrder' | 'decimalSign' | 'kindRule'>;
  /** A null role ignores the column. */
  columnRoles: {index: number; role: ColumnRole | null}[];
}

const USAGE = `Usage: npm run -s report -- FILE.csv [options]

  --today YYYY-MM-DD        default: the current date
  --season FIRST-LAST       month numbers, default: 10-4
  --bag-weight KG           default: 15
  --date-order ORDER        ${DATE_ORDERS.join(', ')}
  --decimal-sign SIGN       ${DECIMAL_SIGNS.join(', ')}
  --kind RULE               ${KIND_RULES.join(', ')}
  --column NUMBER=ROLE      repeatable; ignore, ${COLUMN_ROLES.join(', ')}
  --verbose                 also print the matched columns and the skipped lines`;

const OPTIONS = {
  today: {type: 'string'},
  season: {type: 'string', default: '10-4'},
  'bag-weight': {type: 'string', default: '15'},
  'date-order': {type: 'string'},
  'decimal-sign': {type: 'string'},
  kind: {type: 'string'},
  column: {type: 'string', multiple: true},
  verbose: {type: 'boolean', default: false},
} as const;

function rejectValue(option: string, value: string): never {
  throw new SetupError(`Invalid value "${value}" for --${option}\n\n${USAGE}`);
}

function parseChoice<Choice extends string>(
  option: string,
  value: string | undefined,
  choices: readonly Choice[],
): Choice | undefined {
  return value === undefined
    ? undefined
    : (choices.find(choice => choice === value) ?? rejectValue(option, value));
}

function parseToday(value: string | undefined): Day {
  if (value === undefined) {
    return getLocalDay(Date.now());
  }
  const day = parseIsoDate(value);
  return Number.isInteger(day) && formatIsoDate(day) === value
    ? day
    : rejectValue('today', value);
}

function parseSeason(value: string): SeasonMonths {
  const [, first, last] =
    /^(0?[1-9]|1[0-2])-(0?[1-9]|1[0-2])$/.exec(value) ??
    rejectValue('season', value);
  return {seasonStartMonth: Number(first), seasonEndMonth: Number(last)};
}

function parseBagWeight(value: string): number {
  const result = parseNumberWithinLimits(
    value,
    {quantity: 'weight'},
    NUMBER_LIMITS.weightKg,
  );
  return 'value' in result ? result.value : rejectValue('bag-weight', value);
}

function parseColumnRole(value: string): ReportOptions['columnRoles'][number] {
  const [, number, name] =
    /^([1-9]\d*)=(\w+)$/.exec(value) ?? rejectValue('column', value);
  const role =
    name === 'ignore' ? null : parseChoice('column', name, COLUMN_ROLES);
  return {index: Number(number) - 1, role: role ?? null};
}

function splitArguments(
  args: string[],
): ReturnType<
  typeof parseArgs<{options: typeof OPTIONS; allowPositionals: true}>
> {
  try {
    return parseArgs({args, options: OPTIONS, allowPositionals: true});
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

export function parseArguments(args: string[]): {
  filePath: string;
  options: ReportOptions;
} {
  const {values, positionals} = splitArguments(args);
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new SetupError(USAGE);
  }
  return {
    filePath,
    options: {
      today: parseToday(values.today),
      season: parseSeason(values.season),
      bagWeightKg: parseBagWeight(values['bag-weight']),
      isVerbose: values.verbose,
      answers: {
        dateOrder: parseChoice('date-order', values['date-order'], DATE_ORDERS),
        decimalSign: parseChoice(
          'decimal-sign',
          values['decimal-sign'],
          DECIMAL_SIGNS,
        ),
        kindRule: parseChoice('kind', values.kind, KIND_RULES),
      },
      columnRoles: (values.column ?? []).map(parseColumnRole),
    },
  };
}
