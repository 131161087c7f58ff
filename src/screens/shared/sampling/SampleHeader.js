import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useCopyText } from '../useCopyText';

function formatLabValue(value) {
  // Adding 0 turns a negative zero into zero.
  return (Math.round(value * 10) / 10 + 0).toFixed(1).replace('-', '−');
}

/** A sample's swatch and values. With `uncorrectedHex`, the swatch shows before and after. */
export function SampleHeader({ color, uncorrectedHex }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { hex, rgb, lab } = color;
  const rgbText = `RGB ${rgb.r}, ${rgb.g}, ${rgb.b}`;
  const labText = `Lab ${[lab.L, lab.a, lab.b].map(formatLabValue).join(', ')}`;
  useAnnouncement(hex);

  return (
    <View style={styles.header}>
      <Swatch paint={color} sampleHex={uncorrectedHex} size={64} />
      <View style={styles.values}>
        <Text role="heading" variant="title">
          {hex}
        </Text>
        <Text variant="caption" color="textMuted" isNumeric>
          {rgbText}
        </Text>
        <Text variant="caption" color="textMuted" isNumeric>
          {labText}
        </Text>
        {Boolean(uncorrectedHex) && (
          <Text variant="captionMedium">
            {t('picker.lighting.before', { hex: uncorrectedHex })}
          </Text>
        )}
      </View>
      <IconButton
        label={t('picker.copy')}
        icon={Copy}
        onPress={() => copyText(hex, t('picker.copied', { hex }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  values: { flex: 1 },
});
