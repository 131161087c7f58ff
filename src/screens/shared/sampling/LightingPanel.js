import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../components/theme/scales';
import { REFERENCE_TYPES } from '../../../modules/sampling/correctLighting';

/** Guides the selection of a lighting reference, and explains a refused one. */
export function LightingPanel({ lightingTool }) {
  const { t } = useTranslation();
  const { referenceType, pixel, errorCode } = lightingTool.selection;
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {t('picker.lighting.title')}
        </Text>
        <IconButton label={t('common.cancel')} icon={X} onPress={lightingTool.cancelSelection} />
      </View>
      <SegmentedControl
        label={t('picker.lighting.referenceType')}
        options={REFERENCE_TYPES.map(value => ({ value, label: t(`picker.lighting.${value}`) }))}
        value={referenceType}
        onChange={lightingTool.setReferenceType}
      />
      {errorCode ? (
        <Banner tone="warning" message={t(`picker.errors.${errorCode}`)} />
      ) : (
        <Text color="textMuted">{t(`picker.lighting.instructions.${referenceType}`)}</Text>
      )}
      {pixel && !errorCode && (
        <Button
          label={t('picker.lighting.usePoint')}
          onPress={() => lightingTool.selectReference(pixel)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
