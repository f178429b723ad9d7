import {Notice} from '@components/molecules/Notice';
import type {ReactElement} from 'react';
import type {Insight} from '../mappers/wording';
import {useShowExplanation} from './ExplanationProvider';

export function InsightNotice({explanation, ...notice}: Insight): ReactElement {
  const showExplanation = useShowExplanation();
  return (
    <Notice
      {...notice}
      isAlert={false}
      onPress={() => showExplanation(explanation)}
    />
  );
}
