import {useFormatter} from '@i18n/FormatterContext';
import {useState} from 'react';
import type {ExportFormat} from './createExportFile';
import {
  useExportRange,
  type ExportRange,
  type RangeChoice,
} from './useExportRange';
import {useExportTask, type ExportStatus} from './useExportTask';

interface ExportScreenModel {
  format: ExportFormat;
  exportRange: ExportRange;
  status: ExportStatus;
  selectFormat: (format: ExportFormat) => void;
  selectRange: (choice: RangeChoice) => void;
  startExport: () => void;
  cancelExport: () => void;
}

/** A change of format or range cancels a running export, whose file would no longer match the screen. */
export function useExportScreen(): ExportScreenModel {
  const formatter = useFormatter();
  const [format, setFormat] = useState<ExportFormat>('csv');
  const [exportRange, setRangeChoice] = useExportRange();
  const {status, startExport, cancelExport} = useExportTask();
  return {
    format,
    exportRange,
    status,
    selectFormat(nextFormat) {
      cancelExport();
      setFormat(nextFormat);
    },
    selectRange(choice) {
      cancelExport();
      setRangeChoice(choice);
    },
    startExport: () => void startExport({...exportRange, format, formatter}),
    cancelExport,
  };
}
