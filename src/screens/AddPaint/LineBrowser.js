import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { SPACING } from '../../components/theme/scales';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { listPaintLines } from '../../modules/inventory/listPaintLines';
import { BrandChips } from './BrandChips';
import { LineRow } from './LineRow';

function getLineKey(line) {
  return `line:${line.name}`;
}

/** The lines of one brand, each leading to its checklist. */
export function LineBrowser({ footer }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const favouriteBrandIds = useStoreState('settings', state => state.favouriteBrandIds);
  const [selectedBrandId, setSelectedBrandId] = useState(null);
  const brands = catalog.getBrands();
  const favouriteBrands = brands.filter(brand => favouriteBrandIds.includes(brand.id));
  const brand = brands.find(({ id }) => id === selectedBrandId) ?? favouriteBrands[0] ?? brands[0];

  const groups = useMemo(() => {
    const lines = listPaintLines(catalog, brand.id);
    return [
      {
        key: 'current',
        title: t('inventory.addPaint.currentLines'),
        items: lines.filter(line => line.isCurrent),
      },
      {
        key: 'other',
        title: t('inventory.addPaint.otherLines'),
        items: lines.filter(line => !line.isCurrent),
      },
    ];
  }, [catalog, brand.id, t]);

  return (
    <>
      <BrandChips
        brands={brands}
        favouriteBrands={favouriteBrands}
        selectedBrand={brand}
        onSelect={setSelectedBrandId}
      />
      <GroupedList
        key={brand.id}
        groups={groups}
        getItemKey={getLineKey}
        renderItem={line => <LineRow brandId={brand.id} line={line} />}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
