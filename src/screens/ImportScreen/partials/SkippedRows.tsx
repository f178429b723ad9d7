import {Notice} from '@components/molecules/Notice';
import type {ImportPlan} from '@files/import/planImport';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount, formatShortList} from '../mappers';

/** The rows that are left out without being errors. */
export function SkippedRows({plan}: {plan: ImportPlan}): ReactElement {
  const {t} = useTranslation('import');
  const formatter = useFormatter();
  const {entries, duplicateCount, skippedLines} = plan;
  return (
    <>
      {entries.length > 0 && duplicateCount > 0 && (
        <Notice
          icon="check-all"
          message={t(
            'preview.duplicates',
            formatCount(duplicateCount, formatter),
          )}
        />
      )}
      {skippedLines.length > 0 && (
        <Notice
          message={t('preview.skipped', {
            count: skippedLines.length,
            lines: formatShortList(skippedLines),
          })}
        />
      )}
    </>
  );
}
