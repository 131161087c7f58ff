import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { groupPaintsByBrand } from '../../modules/inventory/groupPaintsByBrand';
import { createBrandListGroup } from '../shared/inventory/createBrandListGroup';
import { useListColumnCount } from '../shared/inventory/useListColumnCount';
import { InventoryRow } from './InventoryRow';
import { InventoryTile, MIN_TILE_WIDTH } from './InventoryTile';

export function InventoryList({ paints, sortKey, filter: { query, brandIds, isLowOnly } }) {
  const { t } = useTranslation();
  const brands = useCatalog().getBrands();
  const { width, fontScale } = useWindowDimensions();
  const isGrid = useStoreState('settings', state => state.inventoryLayout === 'grid');
  const listColumnCount = useListColumnCount();
  const gridColumnCount = Math.max(2, Math.floor(width / (MIN_TILE_WIDTH * fontScale)));
  const listRef = useRef(null);
  const isGroupedByBrand = sortKey === 'brand';

  const groups = useMemo(() => {
    if (!isGroupedByBrand) return [{ key: 'all', items: paints }];
    return groupPaintsByBrand(paints, brands).map(group => createBrandListGroup(group, t));
  }, [paints, brands, isGroupedByBrand, t]);

  const brandKey = brandIds.join();
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [sortKey, query, brandKey, isLowOnly]);

  return (
    <GroupedList
      key={isGrid ? 'grid' : 'list'}
      ref={listRef}
      groups={groups}
      isGrid={isGrid}
      columnCount={isGrid ? gridColumnCount : listColumnCount}
      renderItem={paint =>
        isGrid ? (
          <InventoryTile paint={paint} />
        ) : (
          <InventoryRow paint={paint} showsBrand={!isGroupedByBrand} />
        )
      }
    />
  );
}
