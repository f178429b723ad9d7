import {Button} from '@components/atoms/Button';
import {ListCard} from '@components/molecules/ListCard';
import {RadioRow} from '@components/molecules/RadioRow';
import type {Question} from '@files/import/resolveSettings';
import type {ImportSettings} from '@files/import/types';
import {useFormatter} from '@i18n/FormatterContext';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {listAnswers, type Answer} from '../mappers';
import type {Review} from '../steps';
import {ImportFrame} from './ImportFrame';
import {StepHeading} from './StepHeading';

interface QuestionViewProps {
  review: Review;
  question: Question;
  onSubmit: (choices: Partial<ImportSettings>) => void;
}

export function QuestionView({
  review,
  question,
  onSubmit,
}: QuestionViewProps): ReactElement {
  const {t} = useTranslation('import');
  const {t: translateCommon} = useTranslation();
  const formatter = useFormatter();
  const [answer, setAnswer] = useState<Answer>();
  const title = t(`questions.${question.topic}.title`, {
    example: 'example' in question ? question.example : '',
  });
  // A file with negative numbers raises no question, so that answer cannot apply here.
  const options = listAnswers(question, review.settings, formatter, t).filter(
    option => option.value !== 'bySign',
  );
  return (
    <ImportFrame
      footer={
        <Button
          label={translateCommon('actions.continue')}
          isDisabled={answer === undefined}
          onPress={() => onSubmit({[question.topic]: answer})}
        />
      }>
      <StepHeading
        title={title}
        message={t(`questions.${question.topic}.message`)}
      />
      <ListCard role="radiogroup" aria-label={title}>
        {options.map(({value, label, description}) => (
          <RadioRow
            key={value}
            label={label}
            description={description}
            isSelected={value === answer}
            onPress={() => setAnswer(value)}
          />
        ))}
      </ListCard>
    </ImportFrame>
  );
}
