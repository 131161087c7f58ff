import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ColorStrip } from '../../components/ColorStrip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RADII } from '../../components/theme/scales';
import { selectPreviewPaints } from '../../modules/inventory/listPaintLines';
import { OwnedCount } from '../shared/inventory/OwnedCount';

export function LineRow({ brandId, line }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The same paints as the first group of the checklist, so that both show the same count.
  const paints = line.currentPaints.length > 0 ? line.currentPaints : line.discontinuedPaints;
  const previewPaints = useMemo(() => selectPreviewPaints(paints), [paints]);

  return (
    <ListRow
      label={line.name || t('inventory.addPaint.unnamedLine')}
      description={<OwnedCount paints={paints} />}
      trailing={
        <>
          {previewPaints.length > 0 && (
            <ColorStrip
              paints={previewPaints}
              height={28}
              borderRadius={RADII.small}
              style={styles.strip}
            />
          )}
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </>
      }
      onPress={() => navigation.navigate('PaintChecklist', { brandId, line: line.name })}
    />
  );
}

const styles = StyleSheet.create({ strip: { width: '30%' } });
