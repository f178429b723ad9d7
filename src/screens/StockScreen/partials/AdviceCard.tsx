import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {useFormatter} from '@i18n/FormatterContext';
import {useNavigation} from '@react-navigation/native';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {mapAdvice} from '../mappers';
import type {StockOverview} from '../selectors';
import {OutlookSentence} from './OutlookSentence';

export function AdviceCard({
  overview,
}: {
  overview: StockOverview;
}): ReactElement {
  const {t} = useTranslation(['stock', 'forecast']);
  const navigation = useNavigation();
  const advice = mapAdvice(overview, t, useFormatter());

  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        <IconTile icon={advice.icon} tone={advice.tone} />
        <View style={styles.advice}>
          <Text variant="row" weight="bold">
            {advice.title}
          </Text>
          {advice.detail && (
            <Text variant="caption" color="secondaryText">
              {advice.detail}
            </Text>
          )}
        </View>
      </View>
      <Divider />
      <View style={styles.outlook}>
        <View style={styles.sentence}>
          <OutlookSentence overview={overview} />
        </View>
        <Button
          variant="text"
          textColor="purchaseText"
          trailingIcon="chevron-right"
          label={t('forecast:title')}
          onPress={() => navigation.navigate('Outlook')}
          style={styles.link}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: SPACING.gap},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  advice: {flex: 1},
  outlook: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.small,
  },
  sentence: {flexGrow: 1, flexBasis: 180},
  link: {marginRight: -SPACING.small},
});
