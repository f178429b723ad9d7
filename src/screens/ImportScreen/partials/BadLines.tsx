import {Button} from '@components/atoms/Button';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {describeRowProblem} from '@files/import/describeErrors';
import type {LineError} from '@files/import/errors';
import {useFormatter} from '@i18n/FormatterContext';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {formatCount} from '../mappers';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

export function BadLines({errors}: {errors: LineError[]}): ReactElement {
  const {t} = useTranslation('import');
  const formatter = useFormatter();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  return (
    <>
      <Notice
        tone="danger"
        message={t('preview.errors', formatCount(errors.length, formatter))}
      />
      <ListCard>
        {errors.slice(0, visibleCount).map((error, index) => (
          <ListRow
            key={index}
            label={t('preview.line', {line: error.line})}
            description={describeRowProblem(error, formatter)}
          />
        ))}
        {errors.length > visibleCount && (
          <Button
            variant="text"
            label={t('preview.showMore')}
            trailingIcon="chevron-down"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}
