import {showToast} from '@components/organisms/toast/showToast';
import {FileError} from '@files/import/errors';
import {readSheet} from '@files/import/readSheet';
import type {ImportSettings} from '@files/import/types';
import {useFormatter} from '@i18n/FormatterContext';
import {usePreventRemove} from '@react-navigation/native';
import {useServices} from '@services/ServicesContext';
import {useAppDispatch} from '@store/hooks';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {reviewSource, saveImport, undoImport} from './importThunks';
import type {PreviewStep, Progress, ResultStep, Source, Step} from './steps';
import {useImportTask} from './useImportTask';

export interface ImportScreenModel {
  step: Step;
  progress: Progress | null;
  pickFile: () => void;
  applyChoices: (source: Source, choices: Partial<ImportSettings>) => void;
  editColumns: (preview: PreviewStep) => void;
  confirmImport: (preview: PreviewStep) => void;
  revertImport: (result: ResultStep) => void;
}

export function useImportScreen(): ImportScreenModel {
  const {t} = useTranslation('import');
  const {documentPicker} = useServices();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const [step, setStep] = useState<Step>({name: 'intro'});
  const {progress, runExclusively, startTask, createListener} = useImportTask();

  const isWriting = progress?.task === 'saving' || progress?.task === 'undoing';
  const previousStep = step.name === 'columns' ? step.preview : undefined;
  usePreventRemove(isWriting || previousStep !== undefined, () =>
    setStep(previousStep ?? step),
  );

  /** Resolves to null if the user cancels, or if the file is refused. */
  async function pickSource(): Promise<Source | null> {
    try {
      const document = await documentPicker.pickCsvFile();
      if (!document) {
        return null;
      }
      const sheet = await readSheet(document, await startTask('reading'));
      return {fileName: document.name, sheet, choices: {}};
    } catch (error) {
      const fileError =
        error instanceof FileError ? error : new FileError('readFailed');
      setStep({name: 'failure', error: fileError});
      return null;
    }
  }

  async function showReview(source: Source): Promise<void> {
    setStep(
      await dispatch(
        reviewSource(source, formatter, createListener('planning')),
      ),
    );
  }

  return {
    step,
    progress,
    pickFile: () =>
      runExclusively(async () => {
        const source = await pickSource();
        if (source) {
          await showReview(source);
        }
      }),
    applyChoices: (source, choices) =>
      runExclusively(() =>
        showReview({...source, choices: {...source.choices, ...choices}}),
      ),
    editColumns: preview =>
      setStep({name: 'columns', review: preview.review, preview}),
    confirmImport: preview =>
      runExclusively(async () => {
        const savedIds = await dispatch(
          saveImport(preview.plan, await startTask('saving')),
        );
        setStep({name: 'result', preview, savedIds});
      }),
    revertImport: ({preview, savedIds}) =>
      runExclusively(async () => {
        await dispatch(undoImport(savedIds, await startTask('undoing')));
        showToast(t('result.undone'));
        await showReview(preview.review.source);
      }),
  };
}
