import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {IconButton} from '@components/atoms/IconButton';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {FormBody} from '@components/templates/FormBody';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import {screenStyles} from '@components/templates/screenStyles';
import {IllustrationCard} from '@screens/shared/settings/IllustrationCard';
import {SPACING} from '@theme/metrics';

const STEPS = ['bagType', 'location', 'season'] as const;
const SHORT_WINDOW_HEIGHT = 700;

interface StepLayoutProps {
  step: (typeof STEPS)[number];
  /** Gets the height that the picture may take. */
  renderIllustration: (height: number) => ReactNode;
  onContinue: () => void;
  onSkip: () => void;
  children: ReactNode;
}

export function StepLayout({
  step,
  renderIllustration,
  onContinue,
  onSkip,
  children,
}: StepLayoutProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const illustrationHeight =
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 96 : 160;
  const stepIndex = STEPS.indexOf(step);
  const isLastStep = stepIndex === STEPS.length - 1;
  return (
    <ScreenFrame>
      <View style={[screenStyles.column, styles.header]}>
        {stepIndex > 0 && (
          <IconButton
            icon="chevron-left"
            iconSize={30}
            label={t('common:actions.back')}
            onPress={navigation.goBack}
            style={styles.backButton}
          />
        )}
        {STEPS.map((key, index) => (
          <ProgressBar
            key={key}
            progress={index <= stepIndex ? 1 : 0}
            style={screenStyles.fill}
          />
        ))}
        <Button
          variant="text"
          label={t('onboarding.skip')}
          onPress={onSkip}
          style={styles.skipButton}
        />
      </View>
      <FormBody
        footer={
          <Button
            label={t(
              isLastStep ? 'onboarding.finish' : 'common:actions.continue',
            )}
            onPress={onContinue}
          />
        }>
        <IllustrationCard
          style={[
            styles.illustration,
            {minHeight: illustrationHeight + 2 * SPACING.gutter},
          ]}>
          {renderIllustration(illustrationHeight)}
        </IllustrationCard>
        <View style={styles.titles}>
          <Text variant="caption" color="secondaryText">
            {t('onboarding.step', {
              stepNumber: stepIndex + 1,
              stepCount: STEPS.length,
            })}
          </Text>
          <Text role="heading" variant="figure">
            {t(`onboarding.${step}.title`)}
          </Text>
          <Text color="secondaryText">{t(`onboarding.${step}.message`)}</Text>
        </View>
        {children}
      </FormBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny + 2,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
  },
  backButton: {marginLeft: -SPACING.gap},
  skipButton: {marginLeft: SPACING.small},
  illustration: {padding: SPACING.gutter},
  titles: {gap: 2, marginTop: SPACING.small, paddingHorizontal: SPACING.tiny},
});
