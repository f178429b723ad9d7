import {
  ExplanationSheet,
  type Explanation,
} from '@components/organisms/ExplanationSheet';
import {useOverlay} from '@components/organisms/useOverlay';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

type ShowExplanation = (explanation: Explanation) => void;

const ExplanationContext = createContext<ShowExplanation | null>(null);

/** Holds the one sheet that all cards share, so that opening it renders no chart again. */
export function ExplanationProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const {open, props: sheetProps} = useOverlay();
  const [explanation, setExplanation] = useState<Explanation>();
  const showExplanation = useCallback<ShowExplanation>(
    newExplanation => {
      setExplanation(newExplanation);
      open();
    },
    [open],
  );
  return (
    <ExplanationContext value={showExplanation}>
      {children}
      {explanation && <ExplanationSheet {...sheetProps} {...explanation} />}
    </ExplanationContext>
  );
}

export function useShowExplanation(): ShowExplanation {
  const showExplanation = useContext(ExplanationContext);
  if (!showExplanation) {
    throw new Error('useShowExplanation requires an ExplanationProvider');
  }
  return showExplanation;
}
