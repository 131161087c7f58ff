import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GroupedList } from '../../components/GroupedList';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../components/theme/scales';
import { useCatalog } from '../../modules/app/useCatalog';
import { listPaintLines } from '../../modules/inventory/listPaintLines';
import { sortPaints } from '../../modules/inventory/sortPaints';
import { joinDetails } from '../../utils/joinDetails';
import { OwnedCount } from '../shared/inventory/OwnedCount';
import { useListColumnCount } from '../shared/inventory/useListColumnCount';
import { ChecklistRow } from './ChecklistRow';
import { SelectAllChip } from './SelectAllChip';
import { useOwnedToggle } from './useOwnedToggle';

const SORT_KEYS = ['name', 'sku', 'color'];

/** Every paint of one line, with one tap to own it. */
export function PaintChecklistScreen({ route }) {
  const { brandId, line } = route.params;
  const { t } = useTranslation();
  const catalog = useCatalog();
  const columnCount = useListColumnCount();
  const toggleOwned = useOwnedToggle();
  const [sortKey, setSortKey] = useState('name');
  const brand = catalog.getBrands().find(({ id }) => id === brandId);

  const groups = useMemo(() => {
    // A line of custom paints is gone once its last paint is deleted.
    const { currentPaints = [], discontinuedPaints = [] } =
      listPaintLines(catalog, brandId).find(({ name }) => name === line) ?? {};
    return [
      { key: 'current', title: t('inventory.checklist.current'), items: currentPaints },
      { key: 'discontinued', title: t('common.discontinued'), items: discontinuedPaints },
    ]
      .filter(group => group.items.length > 0)
      .map(group => ({
        ...group,
        items: sortPaints(group.items, sortKey),
        summary: <OwnedCount paints={group.items} />,
        action: <SelectAllChip paints={group.items} />,
      }));
  }, [catalog, brandId, line, sortKey, t]);

  return (
    <Screen
      isWide
      isScrollable={false}
      header={<NavigationHeader title={joinDetails(brand?.name, line)} />}
    >
      <SegmentedControl
        label={t('inventory.sortBy')}
        options={SORT_KEYS.map(value => ({ value, label: t(`inventory.sortKeys.${value}`) }))}
        value={sortKey}
        onChange={setSortKey}
        style={styles.sortControl}
      />
      <GroupedList
        key={sortKey}
        groups={groups}
        columnCount={columnCount}
        renderItem={paint => <ChecklistRow paint={paint} onToggle={toggleOwned} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sortControl: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
});
