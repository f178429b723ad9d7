import {yieldToInterface} from '@files/yieldToInterface';
import type {ProgressListener} from '@files/import/types';
import {useRef, useState} from 'react';
import type {Progress} from './steps';

interface ImportTask {
  /** Null while no task is shown. */
  progress: Progress | null;
  /** Runs `work`, unless other work is running, as after a double tap. */
  runExclusively: (work: () => Promise<void>) => void;
  /** Shows the task as started, and resolves to its progress listener once that is drawn. */
  startTask: (task: Progress['task']) => Promise<ProgressListener>;
  /** Shows the task only if it reports progress, so that a small file causes no flicker. */
  createListener: (task: Progress['task']) => ProgressListener;
}

export function useImportTask(): ImportTask {
  const [progress, setProgress] = useState<Progress | null>(null);
  const isRunning = useRef(false);

  function createListener(task: Progress['task']): ProgressListener {
    return fraction => setProgress({task, fraction});
  }

  return {
    progress,
    createListener,
    async startTask(task) {
      setProgress({task, fraction: 0});
      await yieldToInterface();
      return createListener(task);
    },
    runExclusively(work) {
      if (isRunning.current) {
        return;
      }
      isRunning.current = true;
      void work().finally(() => {
        isRunning.current = false;
        setProgress(null);
      });
    },
  };
}
