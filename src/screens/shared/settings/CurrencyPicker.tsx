import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SectionTitle} from '@components/atoms/SectionTitle';
import {EmptyState} from '@components/molecules/EmptyState';
import {RadioRow} from '@components/molecules/RadioRow';
import {TextField} from '@components/molecules/TextField';
import {StackScreen} from '@components/templates/StackScreen';
import {
  COMMON_CURRENCY_CODES,
  listCurrencies,
  searchCurrencies,
  type Currency,
} from '@i18n/currencies';
import {useFormatter} from '@i18n/FormatterContext';
import {RADII, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';

type Row = Currency | 'common' | 'others';

function listRows(
  currencies: Currency[],
  selectedCode: string,
  query: string,
): Row[] {
  const commonCodes = [...new Set([selectedCode, ...COMMON_CURRENCY_CODES])];
  const common = commonCodes.flatMap(commonCode =>
    currencies.filter(({code}) => code === commonCode),
  );
  const others = currencies.filter(({code}) => !commonCodes.includes(code));
  return query.trim() === ''
    ? ['common', ...common, 'others', ...others]
    : searchCurrencies([...common, ...others], query);
}

/** A screen that goes back once a currency is chosen. */
export function CurrencyPicker({
  onChange,
}: {
  onChange: (code: string) => void;
}): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {locale, currency} = useFormatter();
  const [initialCurrency] = useState(currency);
  const [query, setQuery] = useState('');
  const currencies = useMemo(() => listCurrencies(locale), [locale]);
  const listRef = useRef<FlashListRef<Row>>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }

  function selectCurrency(code: string): void {
    // A second tap during the transition must not go back again.
    if (navigation.isFocused()) {
      onChange(code);
      navigation.goBack();
    }
  }

  return (
    <StackScreen
      title={t('currency.title')}
      onBack={navigation.goBack}
      isScrollable={false}>
      <View style={styles.search}>
        <TextField
          label={t('currency.search')}
          hint={t('currency.noConversion')}
          value={query}
          onChangeText={changeQuery}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="search"
        />
      </View>
      <View style={[styles.list, {backgroundColor: colors.surface}]}>
        <FlashList
          ref={listRef}
          data={listRows(currencies, initialCurrency, query)}
          keyExtractor={row => (typeof row === 'string' ? row : row.code)}
          getItemType={row => typeof row}
          maintainVisibleContentPosition={{disabled: true}}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={{
            padding: SPACING.gutter,
            paddingBottom: insets.bottom + SPACING.gutter,
          }}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title={t('currency.noMatch.title')}
              message={t('currency.noMatch.message')}
            />
          }
          renderItem={({item: row}) =>
            typeof row === 'string' ? (
              <View style={styles.sectionTitle}>
                <SectionTitle variant="overline" title={t(`currency.${row}`)} />
              </View>
            ) : (
              <RadioRow
                label={row.name}
                description={row.code}
                isSelected={row.code === currency}
                onPress={() => selectCurrency(row.code)}
              />
            )
          }
        />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gap},
  list: {
    flex: 1,
    marginHorizontal: SPACING.gutter,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  sectionTitle: {paddingVertical: SPACING.small},
});
