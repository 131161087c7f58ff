import Expand from 'lucide-react-native/icons/expand';
import Pointer from 'lucide-react-native/icons/pointer';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';

const GESTURES = [
  { name: 'tap', icon: Pointer },
  { name: 'hold', icon: Search },
  { name: 'pinch', icon: Expand },
];

/** Explains the photo's gestures until the first touch. */
export function SamplingInstructions() {
  const { t } = useTranslation();
  return (
    <View style={styles.instructions}>
      <Text role="heading" variant="title">
        {t('picker.instructions.title')}
      </Text>
      {GESTURES.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <Icon icon={icon} color="textMuted" />
          <Text color="textMuted" style={styles.label}>
            {t(`picker.instructions.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
