import {Text} from '@components/atoms/Text';
import {Notice} from '@components/molecules/Notice';
import {createAxisScale} from '@domain/axisScale';
import {ChartCard} from '@components/organisms/charts/ChartCard';
import {ChartFrame} from '@components/organisms/charts/ChartFrame';
import {ChartLegend} from '@components/organisms/charts/ChartLegend';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {mapCurveSlots} from '../mappers';
import type {Outlook} from '../selectors';
import {PROJECTION_DASH_PATTERN, StockCurveMarks} from './StockCurveMarks';

function RunOutNotice({
  outlook: {forecast, curve, today},
}: {
  outlook: Outlook;
}): ReactElement {
  const {t} = useTranslation('forecast');
  const {formatDay} = useFormatter();
  if (forecast.runOutDay === null) {
    return <Notice tone="success" message={t('curve.lasts')} />;
  }
  const isEmpty = curve.past.at(-1)?.grams === 0;
  const day = formatDay(forecast.runOutDay, today, 'dayMonth');
  return (
    <Notice
      tone="consumption"
      icon="timer-sand"
      message={isEmpty ? t('curve.emptyNow') : t('curve.emptyAround', {day})}
    />
  );
}

export function StockCurveCard({outlook}: {outlook: Outlook}): ReactElement {
  const {t} = useTranslation('forecast');
  const formatter = useFormatter();
  const {curve, bagGrams, forecast, paceRunOutDay, today} = outlook;
  const scale = createAxisScale(curve.past.map(({grams}) => grams / bagGrams));

  return (
    <ChartCard title={t('curve.title')} aside={t('curve.unit')}>
      <ChartFrame scale={scale} {...mapCurveSlots(outlook, t, formatter)}>
        {plot => <StockCurveMarks outlook={outlook} plot={plot} />}
      </ChartFrame>
      <ChartLegend
        items={[
          {label: t('curve.past'), color: 'purchaseChart'},
          {
            label: t('curve.likely'),
            color: 'consumption',
            dashPattern: PROJECTION_DASH_PATTERN,
          },
        ]}
      />
      <RunOutNotice outlook={outlook} />
      {paceRunOutDay !== null && paceRunOutDay !== forecast.runOutDay && (
        <Text variant="caption" color="secondaryText">
          {t('curve.paceDay', {
            day: formatter.formatDay(paceRunOutDay, today, 'dayMonth'),
          })}
        </Text>
      )}
    </ChartCard>
  );
}
