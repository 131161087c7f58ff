import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import List from 'lucide-react-native/icons/list';
import Palette from 'lucide-react-native/icons/palette';
import ScanText from 'lucide-react-native/icons/scan-text';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useOverlays } from '../../components/overlays/useOverlays';
import { SearchField } from '../../components/SearchField';
import { RADII, SPACING } from '../../components/theme/scales';
import { useIsNarrow } from '../../components/theme/useIsNarrow';
import { useInventoryExport } from '../shared/transfer/useInventoryExport';
import { useSetting } from '../shared/useSetting';

export function InventoryToolbar({ query, onChangeQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showActionSheet } = useOverlays();
  const isNarrow = useIsNarrow();
  const exportInventory = useInventoryExport();
  const [layout, setLayout] = useSetting('inventoryLayout');
  const isGrid = layout === 'grid';

  function showMenu() {
    showActionSheet({
      title: t('common.tabs.inventory'),
      actions: [
        isNarrow && {
          label: t('scanning.label.title'),
          icon: ScanText,
          onPress: () => navigation.navigate('ScanLabel'),
        },
        {
          label: t('inventory.customPaint.create'),
          icon: Palette,
          onPress: () => navigation.navigate('CustomPaintForm'),
        },
        {
          label: t('inventory.importList'),
          icon: Download,
          onPress: () => navigation.navigate('ImportList'),
        },
        { label: t('inventory.exportList'), icon: Upload, onPress: exportInventory },
      ],
    });
  }

  return (
    <View style={styles.toolbar}>
      <SearchField
        placeholder={t(isNarrow ? 'inventory.search' : 'common.paintSearch.placeholder')}
        value={query}
        onChangeText={onChangeQuery}
        style={styles.search}
      />
      <IconButton
        label={t(isGrid ? 'inventory.showList' : 'inventory.showGrid')}
        icon={isGrid ? List : Grid2x2}
        onPress={() => setLayout(isGrid ? 'list' : 'grid')}
        style={styles.button}
      />
      <IconButton
        label={t('common.moreActions')}
        icon={Ellipsis}
        onPress={showMenu}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  search: { flex: 1 },
  button: { borderRadius: RADII.field },
});
