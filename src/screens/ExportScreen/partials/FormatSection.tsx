import {SectionTitle} from '@components/atoms/SectionTitle';
import {ListCard} from '@components/molecules/ListCard';
import {RadioRow} from '@components/molecules/RadioRow';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EXPORT_FORMATS, type ExportFormat} from '../createExportFile';

interface FormatSectionProps {
  format: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatSection({
  format,
  onChange,
}: FormatSectionProps): ReactElement {
  const {t} = useTranslation('export');
  return (
    <>
      <SectionTitle title={t('format.title')} variant="overline" />
      <ListCard role="radiogroup" aria-label={t('format.title')}>
        {EXPORT_FORMATS.map(option => (
          <RadioRow
            key={option}
            label={t(`format.${option}.label`)}
            description={t(`format.${option}.description`)}
            isSelected={option === format}
            onPress={() => onChange(option)}
          />
        ))}
      </ListCard>
    </>
  );
}
