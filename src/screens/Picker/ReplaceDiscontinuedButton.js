import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { useOverlays } from '../../components/overlays/useOverlays';
import { SPACING } from '../../components/theme/scales';

/** Turns on Hide discontinued. Renders nothing if that would change none of `matches`. */
export function ReplaceDiscontinuedButton({
  matches,
  matchFilter: { selection, updateSelection },
}) {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const discontinuedCount = matches.filter(match => match.paint.discontinued).length;
  if (discontinuedCount === 0 || selection.isOwnedOnly) return null;

  function hideDiscontinued() {
    updateSelection({ isDiscontinuedHidden: true });
    showToast({
      message: t('picker.palette.discontinuedHidden'),
      actionLabel: t('common.undo'),
      onAction: () => updateSelection({ isDiscontinuedHidden: false }),
    });
  }

  return (
    <Button
      label={t('picker.palette.replaceDiscontinued', { count: discontinuedCount })}
      icon={RefreshCw}
      variant="secondary"
      onPress={hideDiscontinued}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
});
