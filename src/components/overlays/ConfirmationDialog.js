import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../Button';
import { Card } from '../Card';
import { Text } from '../Text';
import { SPACING } from '../theme/scales';
import { useInitialFocus } from './useInitialFocus';

/** The panel of `showConfirmation`. */
export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  const titleRef = useInitialFocus();
  return (
    <View style={styles.area}>
      <Card style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          <Text ref={titleRef} role="heading" variant="title">
            {title}
          </Text>
          {Boolean(message) && <Text color="textMuted">{message}</Text>}
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
            style={styles.confirmButton}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => onAnswer(false)}
          />
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: { width: '100%', maxWidth: 380, maxHeight: '85%' },
  content: { gap: SPACING.sm, padding: 20 },
  confirmButton: { marginTop: SPACING.md },
});
