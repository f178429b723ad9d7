import {HeroCard} from '@components/organisms/HeroCard';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Outlook} from '../selectors';

export function OrderHero({
  outlook: {forecast, order, today},
}: {
  outlook: Outlook;
}): ReactElement {
  const {t} = useTranslation('forecast');
  const {
    formatBags,
    formatBagUnit,
    formatDay,
    formatNumber,
    formatRoundedMoney,
  } = useFormatter();
  const {season} = forecast;
  const day = formatDay(season.lastDay, season.lastDay, 'long');

  if (order.bags === 0) {
    const coldWinter =
      order.coldWinterBags > 0
        ? t('hero.buy', {bags: formatBags(order.coldWinterBags)})
        : t('hero.nothingToBuy');
    return (
      <HeroCard
        overline={t('hero.enough', {day})}
        value={formatNumber(order.surplusBags)}
        unit={formatBagUnit(order.surplusBags)}
        figures={[
          {label: t('hero.usual'), value: t('hero.nothingToBuy')},
          {label: t('hero.cold'), value: coldWinter},
        ]}
      />
    );
  }
  return (
    <HeroCard
      overline={
        today < season.firstDay
          ? t('hero.nextWinter')
          : t('hero.toSeasonEnd', {day})
      }
      value={formatNumber(order.bags)}
      unit={formatBagUnit(order.bags)}
      figures={[
        {label: t('hero.mild'), value: formatBags(order.mildWinterBags)},
        {label: t('hero.cold'), value: formatBags(order.coldWinterBags)},
        {label: t('hero.cost'), value: formatRoundedMoney(order.costCents)},
      ]}
    />
  );
}
