import {Text} from '@components/atoms/Text';
import {useFormatter} from '@i18n/FormatterContext';
import type {ParseKeys} from 'i18next';
import type {ReactElement} from 'react';
import {Trans} from 'react-i18next';
import type {StockOverview} from '../selectors';

interface Summary {
  key: ParseKeys<'forecast'>;
  bags: number | null;
}

function getSummary({outlook, pace}: StockOverview): Summary {
  if (!outlook) {
    return {key: 'summary.notEnoughData', bags: null};
  }
  const {bags, coldWinterBags} = outlook.order;
  if (pace.period.kind === 'gap') {
    const key = coldWinterBags > 0 ? 'offSeason' : 'offSeasonEnough';
    return {key: `summary.${key}`, bags: coldWinterBags};
  }
  const outcome = bags > 0 ? 'short' : 'enough';
  return {key: `summary.${outlook.difference}.${outcome}`, bags};
}

/** Says how the forecast differs from the current pace, and why. */
export function OutlookSentence({
  overview,
}: {
  overview: StockOverview;
}): ReactElement {
  const formatter = useFormatter();
  const {key, bags} = getSummary(overview);
  return (
    <Text variant="label" weight="regular" color="secondaryText">
      <Trans
        ns="forecast"
        i18nKey={key}
        values={{bags: formatter.formatBags(bags)}}
        components={{bold: <Text variant="label" weight="bold" />}}
      />
    </Text>
  );
}
