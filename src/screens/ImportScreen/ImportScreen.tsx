import type {ReactElement} from 'react';
import {ColumnsView} from './partials/ColumnsView';
import {FailureView} from './partials/FailureView';
import {IntroView} from './partials/IntroView';
import {PreviewView} from './partials/PreviewView';
import {ProgressView} from './partials/ProgressView';
import {QuestionView} from './partials/QuestionView';
import {ResultView} from './partials/ResultView';
import {useImportScreen} from './useImportScreen';

export function ImportScreen(): ReactElement {
  const {
    step,
    progress,
    pickFile,
    applyChoices,
    editColumns,
    confirmImport,
    revertImport,
  } = useImportScreen();

  if (progress) {
    return <ProgressView {...progress} />;
  }
  switch (step.name) {
    case 'intro':
      return <IntroView onPickFile={pickFile} />;
    case 'failure':
      return <FailureView error={step.error} onPickFile={pickFile} />;
    case 'columns':
      return (
        <ColumnsView
          review={step.review}
          onSubmit={mapping => applyChoices(step.review.source, {mapping})}
        />
      );
    case 'question':
      return (
        <QuestionView
          key={step.question.topic}
          review={step.review}
          question={step.question}
          onSubmit={choices => applyChoices(step.review.source, choices)}
        />
      );
    case 'preview':
      return (
        <PreviewView
          {...step}
          onChange={choices => applyChoices(step.review.source, choices)}
          onEditColumns={() => editColumns(step)}
          onPickFile={pickFile}
          onConfirm={() => confirmImport(step)}
        />
      );
    case 'result':
      return (
        <ResultView
          plan={step.preview.plan}
          onUndo={() => revertImport(step)}
        />
      );
  }
}
