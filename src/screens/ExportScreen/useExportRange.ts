import type {DayRange} from '@domain/calendar';
import {sliceEntries} from '@domain/entries';
import {getEntryRange, getLatestSeason} from '@domain/exportRange';
import type {Entry} from '@domain/records';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {
  selectEntries,
  selectProfile,
  selectToday,
} from '@store/householdSelectors';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

export type RangeKind = 'season' | 'all' | 'custom';

export interface RangeChoice {
  kind: RangeKind;
  /** Kept while another kind is selected. */
  customRange: DayRange;
}

export interface ExportRange {
  choice: RangeChoice;
  range: DayRange;
  title: string;
  entries: readonly Entry[];
  isReversed: boolean;
  isOffSeason: boolean;
}

/** Starts on the latest season, or on all dates if that season has no entry. */
export function useExportRange(): [ExportRange, (choice: RangeChoice) => void] {
  const {t} = useTranslation('export');
  const formatter = useFormatter();
  const allEntries = useAppSelector(selectEntries);
  const today = useAppSelector(selectToday);
  const season = getLatestSeason(today, useAppSelector(selectProfile));
  const [choice, setChoice] = useState<RangeChoice>(() => ({
    kind: sliceEntries(allEntries, season).length > 0 ? 'season' : 'all',
    customRange: {firstDay: season.firstDay, lastDay: today},
  }));
  const {range, title} = {
    season: {range: season, title: formatter.formatPeriodTitle(season)},
    all: {
      range: getEntryRange(allEntries, today),
      title: formatter.formatPeriodTitle(null),
    },
    custom: {range: choice.customRange, title: t('range.customTitle')},
  }[choice.kind];
  return [
    {
      choice,
      range,
      title,
      entries: sliceEntries(allEntries, range),
      isReversed: range.lastDay < range.firstDay,
      isOffSeason: season.lastDay < today,
    },
    setChoice,
  ];
}
