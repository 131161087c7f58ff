import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../utils/joinDetails';
import { Text } from './Text';

/** Marks a paint as discontinued, custom or color-corrected. Renders nothing for any other paint. */
export function PaintTags({ paint, color = 'textMuted' }) {
  const { t } = useTranslation();
  const tags = joinDetails(
    paint.discontinued && t('common.discontinued'),
    paint.isCustom && t('common.customPaint'),
    paint.isColorCorrected && t('common.colorCorrected'),
  );
  if (tags === '') return null;

  return (
    <Text variant="captionMedium" color={color} style={styles.tags}>
      {tags}
    </Text>
  );
}

const styles = StyleSheet.create({ tags: { flexShrink: 1 } });
