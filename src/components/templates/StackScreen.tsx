import {SIZES, SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../atoms/IconButton';
import {Text} from '../atoms/Text';
import {FormBody, type FormBodyProps} from './FormBody';
import {ScreenFrame} from './ScreenFrame';
import {screenStyles} from './screenStyles';

interface StackScreenProps extends FormBodyProps {
  title: string;
  onBack: () => void;
}

export function StackScreen({
  title,
  onBack,
  ...bodyProps
}: StackScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ScreenFrame>
      <View style={[screenStyles.column, styles.header]}>
        <IconButton
          icon="chevron-left"
          iconSize={30}
          label={t('actions.back')}
          onPress={onBack}
        />
        <Text role="heading" variant="heading" style={screenStyles.fill}>
          {title}
        </Text>
      </View>
      <FormBody {...bodyProps} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 10,
    paddingVertical: SPACING.gap,
  },
});
