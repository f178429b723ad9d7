import {Badge} from '@components/atoms/Badge';
import type {HeroFigureProps} from '@components/molecules/HeroFigure';
import {ExplanationSheet} from '@components/organisms/ExplanationSheet';
import {HeroCard} from '@components/organisms/HeroCard';
import {useOverlay} from '@components/organisms/useOverlay';
import {getGramsPerDay} from '@domain/dailyRate';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatRunOutDay,
  mapRunOutExplanation,
  mapStatusBadge,
} from '../heroMappers';
import type {StockOverview} from '../selectors';

export function StockHero({overview}: {overview: StockOverview}): ReactElement {
  const {t} = useTranslation('stock');
  const formatter = useFormatter();
  const sheet = useOverlay();
  const {stock, runOut, pace} = overview;
  const {dailyRate, period, today} = pace;
  const badge = mapStatusBadge(runOut, t, formatter);
  const explanation = mapRunOutExplanation(runOut, pace, t, formatter);
  const weight = formatter.formatWeight(stock.grams);
  const hasEntries = runOut.status !== 'noEntries';

  function listFigures(): HeroFigureProps[] {
    const weightFigure = {label: t('hero.weight'), value: weight};
    if (period.kind === 'gap') {
      const seasonStart = formatter.formatDay(period.lastDay + 1, today);
      return [
        weightFigure,
        {label: t('hero.seasonStarts'), value: seasonStart},
      ];
    }
    return [
      weightFigure,
      {
        label: t('hero.dailyUse'),
        value: formatter.formatWeight(dailyRate && getGramsPerDay(dailyRate)),
      },
      {
        label: t('hero.runsOut'),
        value: formatRunOutDay(runOut, today, formatter),
        onPress: explanation ? sheet.open : undefined,
      },
    ];
  }

  return (
    <>
      <HeroCard
        testID="stock-total"
        overline={t('hero.inStock')}
        value={formatter.formatNumber(stock.bags)}
        unit={formatter.formatBagUnit(stock.bags)}
        badge={badge && <Badge {...badge} testID="stock-badge" />}
        caption={hasEntries ? undefined : weight}
        figures={hasEntries ? listFigures() : []}
      />
      {explanation && <ExplanationSheet {...sheet.props} {...explanation} />}
    </>
  );
}
