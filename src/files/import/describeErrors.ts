import type {Formatter} from '@i18n/formatter';
import {i18n} from '@i18n/i18n';
import {
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  type FileError,
  type RowProblem,
} from './errors';

const MAX_VALUE_LENGTH = 40;

export function describeFileError(
  {code, line}: FileError,
  formatter: Formatter,
): {title: string; message: string} {
  const t = i18n.getFixedT(formatter.language, 'import');
  return {
    title: t(`fileErrors.${code}.title`),
    message: t(`fileErrors.${code}.message`, {
      line,
      megabytes: MAX_FILE_MEGABYTES,
      rows: formatter.formatNumber(MAX_ROW_COUNT),
    }),
  };
}

function truncateValue(value: string): string {
  return value.length > MAX_VALUE_LENGTH
    ? `${value.slice(0, MAX_VALUE_LENGTH)}…`
    : value;
}

export function describeRowProblem(
  problem: RowProblem,
  formatter: Formatter,
): string {
  const t = i18n.getFixedT(formatter.language, 'import');

  function formatAmount(amount: number): string {
    return formatter.formatNumber(amount, {maxDecimals: 3});
  }

  return t(`rowErrors.${problem.code}`, {
    ...('role' in problem && {column: t(`columns.${problem.role}`)}),
    ...('value' in problem && {value: truncateValue(problem.value)}),
    ...('amount' in problem && {value: formatAmount(problem.amount)}),
    ...('maxLength' in problem && {maxLength: problem.maxLength}),
    ...('limits' in problem && {
      min: formatAmount(problem.limits.min),
      max: formatAmount(problem.limits.max),
    }),
  });
}
