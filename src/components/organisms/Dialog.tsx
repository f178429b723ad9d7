import {RADII, SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../atoms/Button';
import {Text} from '../atoms/Text';
import {Overlay, type OverlayControls} from './Overlay';

interface DialogProps extends OverlayControls {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Does not close the dialog. */
  onConfirm: () => void;
  /** A second choice, between the two buttons. */
  alternative?: {label: string; onPress: () => void};
  isDanger?: boolean;
  isBusy?: boolean;
  /** A notice or field above the buttons. */
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  alternative,
  isDanger,
  isBusy,
  children,
  ...controls
}: DialogProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom, SPACING.gutter);
  return (
    <Overlay {...controls} label={title} position="center">
      <View
        style={[
          styles.panel,
          {backgroundColor: colors.surface, marginVertical},
        ]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {message ? <Text color="secondaryText">{message}</Text> : null}
          {children}
          <Button
            label={confirmLabel}
            variant={isDanger ? 'danger' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
            style={styles.confirmButton}
          />
          {alternative && <Button {...alternative} variant="secondary" />}
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            onPress={controls.onClose}
          />
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {flexShrink: 1, width: '88%', maxWidth: 400, borderRadius: RADII.hero},
  content: {gap: SPACING.small, padding: SPACING.large},
  confirmButton: {marginTop: SPACING.gap},
});
