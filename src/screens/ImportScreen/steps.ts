import type {FileError} from '@files/import/errors';
import type {ImportPlan} from '@files/import/planImport';
import type {Question, ResolvedSettings} from '@files/import/resolveSettings';
import type {ImportSettings, Sheet} from '@files/import/types';

/** A file that was read, with what the user chose so far. */
export interface Source {
  fileName: string;
  sheet: Sheet;
  choices: Partial<ImportSettings>;
}

export interface Review extends ResolvedSettings {
  source: Source;
}

export interface PreviewStep {
  name: 'preview';
  review: Review;
  plan: ImportPlan;
}

export interface ResultStep {
  name: 'result';
  preview: PreviewStep;
  savedIds: string[];
}

export type Step =
  | {name: 'intro'}
  | {name: 'failure'; error: FileError}
  /** Back returns to `preview`, if the user came from there. */
  | {name: 'columns'; review: Review; preview?: PreviewStep}
  | {name: 'question'; review: Review; question: Question}
  | PreviewStep
  | ResultStep;

export interface Progress {
  task: 'reading' | 'planning' | 'saving' | 'undoing';
  fraction: number;
}
