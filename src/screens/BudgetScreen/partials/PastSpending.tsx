import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SectionTitle} from '@components/atoms/SectionTitle';
import {FigureRow} from '@components/molecules/FigureRow';
import {getSeason} from '@domain/season';
import {calculateSeasonSpending} from '@domain/statistics/budget';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {
  selectCurrentPeriod,
  selectProfile,
  selectPurchases,
} from '@store/householdSelectors';

/** What the three previous seasons cost, as a guide for the budget. Renders nothing without purchases. */
export function PastSpending(): ReactElement | null {
  const {t} = useTranslation('settings');
  const formatter = useFormatter();
  const profile = useAppSelector(selectProfile);
  const purchases = useAppSelector(selectPurchases);
  const {seasonYear: currentYear} = useAppSelector(selectCurrentPeriod);
  const seasons = [currentYear - 1, currentYear - 2, currentYear - 3]
    .map(year => ({year, ...calculateSeasonSpending(purchases, year, profile)}))
    .filter(({spentCents}) => spentCents > 0);
  if (seasons.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle variant="overline" title={t('budget.pastSpending')} />
      <Card>
        {seasons.map(({year, spentCents}) => (
          <FigureRow
            key={year}
            label={formatter.formatPeriodTitle(getSeason(year, profile))}
            value={formatter.formatRoundedMoney(spentCents)}
          />
        ))}
      </Card>
    </>
  );
}
