import Pointer from 'lucide-react-native/icons/pointer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createUseStyles } from '../../../components/theme/createUseStyles';
import { RADII, SPACING } from '../../../components/theme/scales';

/** Stands where the sample header will be, until the first touch. */
export function SamplingInstructions() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.iconFrame}>
        <Icon icon={Pointer} size={26} />
      </View>
      <View style={styles.labels}>
        <Text role="heading" variant="title">
          {t('picker.instructions.title')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('picker.instructions.message')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  iconFrame: { padding: 19, borderRadius: RADII.swatch, backgroundColor: colors.surfaceMuted },
  labels: { flex: 1 },
}));
