import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '@components/atoms/Card';
import {Icon, type IconName} from '@components/atoms/Icon';
import {IconTile} from '@components/atoms/IconTile';
import {Text} from '@components/atoms/Text';
import {StackScreen} from '@components/templates/StackScreen';
import {IllustrationCard} from '@screens/shared/settings/IllustrationCard';
import {SPACING} from '@theme/metrics';

const SECTIONS = [
  {key: 'stored', icon: 'cloud-lock-outline'},
  {key: 'phone', icon: 'cellphone'},
  {key: 'recipients', icon: 'account-lock-outline'},
  {key: 'choices', icon: 'tune-variant'},
] as const satisfies {key: string; icon: IconName}[];

/** A summary of docs/privacy-policy.md. Change both together. */
export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <StackScreen title={t('privacy.title')} onBack={navigation.goBack}>
      <IllustrationCard>
        <Icon name="shield-check" size={48} color="accent" />
        <Text variant="section" color="onHero" align="center">
          {t('privacy.summary')}
        </Text>
      </IllustrationCard>
      {SECTIONS.map(({key, icon}) => (
        <Card key={key}>
          <View style={styles.header}>
            <IconTile icon={icon} />
            <Text role="heading" variant="row" style={styles.title}>
              {t(`privacy.${key}.title`)}
            </Text>
          </View>
          <Text color="secondaryText">{t(`privacy.${key}.text`)}</Text>
        </Card>
      ))}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  title: {flex: 1},
});
