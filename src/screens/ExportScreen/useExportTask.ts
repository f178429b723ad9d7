import {ApiFailure} from '@api/ApiFailure';
import {yieldToInterface} from '@files/yieldToInterface';
import type {SharedFile} from '@services/services';
import {useServices} from '@services/ServicesContext';
import {useAppDispatch} from '@store/hooks';
import {useEffect, useRef, useState} from 'react';
import {createExportFile, type ExportRequest} from './createExportFile';

export type ExportStatus =
  | {step: 'idle' | 'sharing'}
  | {step: 'creating'; progress?: number}
  | {step: 'failed'; cause: 'download' | 'file' | 'share'};

interface ExportTask {
  status: ExportStatus;
  startExport: (request: ExportRequest) => Promise<void>;
  /** Stops a running export and clears a failure. */
  cancelExport: () => void;
}

/** Creates a file and opens the share sheet with it. Unmounting cancels the export. */
export function useExportTask(): ExportTask {
  const dispatch = useAppDispatch();
  const {files, shareSheet} = useServices();
  const [status, setStatus] = useState<ExportStatus>({step: 'idle'});
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startExport(request: ExportRequest): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const {signal} = controllerRef.current;

    function updateStatus(nextStatus: ExportStatus): void {
      if (!signal.aborted) {
        setStatus(nextStatus);
      }
    }

    /** Resolves to null if the export is cancelled. */
    async function writeFile(): Promise<SharedFile | null> {
      // The previous file stayed until now, because the receiving app may read it late.
      await files.removeTemporaryFiles();
      await yieldToInterface();
      const {content, ...file} = await dispatch(
        createExportFile(request, {
          signal,
          onProgress: progress => updateStatus({step: 'creating', progress}),
        }),
      );
      if (signal.aborted) {
        return null;
      }
      const path = await files.writeTemporaryFile(file.fileName, content);
      return signal.aborted ? null : {...file, path};
    }

    async function shareFile(file: SharedFile): Promise<void> {
      updateStatus({step: 'sharing'});
      try {
        await shareSheet.shareFile(file);
        updateStatus({step: 'idle'});
      } catch {
        updateStatus({step: 'failed', cause: 'share'});
      }
    }

    // Only the PDF reports progress.
    updateStatus({
      step: 'creating',
      progress: request.format === 'pdf' ? 0 : undefined,
    });
    try {
      const file = await writeFile();
      if (file) {
        await shareFile(file);
      }
    } catch (error) {
      const cause = error instanceof ApiFailure ? 'download' : 'file';
      updateStatus({step: 'failed', cause});
    }
  }

  function cancelExport(): void {
    controllerRef.current?.abort();
    setStatus({step: 'idle'});
  }

  return {status, startExport, cancelExport};
}
