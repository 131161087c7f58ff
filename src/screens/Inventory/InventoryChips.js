import xor from 'lodash/xor';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { INVENTORY_SORT_KEYS } from '../../modules/inventory/queryInventory';
import { ShoppingListChip } from './ShoppingListChip';

export function InventoryChips({ inventoryQuery }) {
  const { brands, filter, updateFilter, sortKey, setSortKey } = inventoryQuery;
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const sortName = t(`inventory.sortKeys.${sortKey}`);

  function showSortMenu() {
    showActionSheet({
      title: t('inventory.sortBy'),
      actions: INVENTORY_SORT_KEYS.map(key => ({
        label: t(`inventory.sortKeys.${key}`),
        isSelected: key === sortKey,
        onPress: () => setSortKey(key),
      })),
    });
  }

  return (
    <ChipRow>
      <Chip
        label={sortName}
        aria-label={t('inventory.sortedBy', { sortName })}
        icon={ArrowUpDown}
        onPress={showSortMenu}
      />
      <Chip
        label={t('inventory.low')}
        isSelected={filter.isLowOnly}
        onPress={() => updateFilter({ isLowOnly: !filter.isLowOnly })}
      />
      <ShoppingListChip />
      <Chip
        label={t('common.all')}
        isSelected={filter.brandIds.length === 0}
        onPress={() => updateFilter({ brandIds: [] })}
      />
      {brands.map(({ brandId, brandName }) => (
        <Chip
          key={brandId}
          label={brandName}
          isSelected={filter.brandIds.includes(brandId)}
          onPress={() => updateFilter({ brandIds: xor(filter.brandIds, [brandId]) })}
        />
      ))}
    </ChipRow>
  );
}
