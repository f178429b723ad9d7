import type {ComponentProps, ReactElement} from 'react';
import {Text} from '../../atoms/Text';
import {MAX_CHART_FONT_SCALE} from './plot';

/** The text of axes and tooltips. */
export function ChartText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="footnote"
      weight="medium"
      color="secondaryText"
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      {...props}
    />
  );
}
