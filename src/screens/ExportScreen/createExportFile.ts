import {formatIsoDate} from '@domain/calendar';
import {createCsv} from '@files/csv/createCsv';
// Metro inlines this import, so pdf-lib and fontkit load with the first PDF.
import {createPdf} from '@files/pdf/createPdf';
import type {Formatter} from '@i18n/formatter';
import type {AppThunk} from '@store/createStore';
import {selectProfile, selectToday} from '@store/householdSelectors';
import {selectLedger} from '@store/statisticsSelectors';
import {fetchAccountExport} from '@sync/accountThunks';
import type {ExportRange} from './useExportRange';

export const EXPORT_FORMATS = ['csv', 'pdf', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportRequest extends Pick<
  ExportRange,
  'range' | 'title' | 'entries'
> {
  format: ExportFormat;
  formatter: Formatter;
}

interface ExportControls {
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

interface ExportFile {
  fileName: string;
  mimeType: string;
  content: string | Uint8Array;
}

const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  json: 'application/json',
};

function createContent(
  {format, formatter, range, title, entries}: ExportRequest,
  controls: ExportControls,
): AppThunk<Promise<ExportFile['content']>> {
  return async (dispatch, getState, {services: {clock, files}}) => {
    const {bagTypes, locations} = getState().household;
    const records = {entries, bagTypes, locations};
    switch (format) {
      case 'csv':
        return createCsv(records, formatter);
      case 'pdf':
        return createPdf(
          {
            ...records,
            ledger: selectLedger(getState()),
            email: selectProfile(getState()).email,
            range,
            rangeTitle: title,
            creationTime: clock.getTime(),
          },
          {...controls, formatter, readFont: files.readFont},
        );
      case 'json':
        return JSON.stringify(await dispatch(fetchAccountExport()), null, 2);
    }
  };
}

/** The JSON file ignores the range, and is named after today. */
export function createExportFile(
  request: ExportRequest,
  controls: ExportControls,
): AppThunk<Promise<ExportFile>> {
  return async (dispatch, getState) => {
    const {format, range} = request;
    const days =
      format === 'json'
        ? [selectToday(getState())]
        : [range.firstDay, range.lastDay];
    return {
      fileName: `Pelletry_${days.map(formatIsoDate).join('_')}.${format}`,
      mimeType: MIME_TYPES[format],
      content: await dispatch(createContent(request, controls)),
    };
  };
}
