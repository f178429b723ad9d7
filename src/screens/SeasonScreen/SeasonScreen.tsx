import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '@components/atoms/Text';
import {Notice} from '@components/molecules/Notice';
import {showToast} from '@components/organisms/toast/showToast';
import {getPeriod, getSeason, type SeasonMonths} from '@domain/season';
import {useDiscardGuard} from '@hooks/useDiscardGuard';
import {useFormatter} from '@i18n/FormatterContext';
import {IllustrationCard} from '@screens/shared/settings/IllustrationCard';
import {SeasonFields} from '@screens/shared/settings/SeasonFields';
import {SeasonWheel} from '@screens/shared/settings/SeasonWheel';
import {SettingsFormLayout} from '@screens/shared/settings/SettingsFormLayout';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectProfile, selectToday} from '@store/householdSelectors';
import {updateProfile} from '@store/recordThunks';

export function SeasonScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const {formatDayWithYear, formatPeriodTitle} = useFormatter();
  const today = useAppSelector(selectToday);
  const {seasonStartMonth, seasonEndMonth} = useAppSelector(selectProfile);
  const [months, setMonths] = useState<SeasonMonths>({
    seasonStartMonth,
    seasonEndMonth,
  });
  const guard = useDiscardGuard(
    months.seasonStartMonth !== seasonStartMonth ||
      months.seasonEndMonth !== seasonEndMonth,
  );
  const season = getSeason(getPeriod(today, months).seasonYear, months);

  function saveSeason(): void {
    dispatch(updateProfile(months));
    showToast(t('season.saved'));
  }

  return (
    <SettingsFormLayout
      title={t('season.title')}
      guard={guard}
      onSave={() => guard.runAndLeave(saveSeason)}>
      <IllustrationCard>
        <SeasonWheel months={months} size={200} />
        <View accessible>
          <Text variant="overline" color="accent" align="center">
            {formatPeriodTitle(season)}
          </Text>
          <Text variant="row" color="onHero" align="center">
            {`${formatDayWithYear(season.firstDay)} – ${formatDayWithYear(season.lastDay)}`}
          </Text>
        </View>
      </IllustrationCard>
      <SeasonFields months={months} onChange={setMonths} />
      <Notice message={t('season.regroupNote')} />
    </SettingsFormLayout>
  );
}
