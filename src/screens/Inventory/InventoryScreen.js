import { Screen } from '../../components/Screen';
import { EmptyInventory } from './EmptyInventory';
import { InventoryChips } from './InventoryChips';
import { InventoryHeader } from './InventoryHeader';
import { InventoryList } from './InventoryList';
import { InventoryToolbar } from './InventoryToolbar';
import { NoInventoryResults } from './NoInventoryResults';
import { useInventoryQuery } from './useInventoryQuery';

export function InventoryScreen() {
  const inventoryQuery = useInventoryQuery();
  const { isEmpty, paints, filter, updateFilter, clearFilter, sortKey } = inventoryQuery;

  if (isEmpty) return <EmptyInventory />;

  return (
    <Screen
      isWide
      isScrollable={paints.length === 0}
      header={
        <>
          <InventoryHeader />
          <InventoryToolbar query={filter.query} onChangeQuery={query => updateFilter({ query })} />
          <InventoryChips inventoryQuery={inventoryQuery} />
        </>
      }
    >
      {paints.length === 0 ? (
        <NoInventoryResults filter={filter} onClearFilter={clearFilter} />
      ) : (
        <InventoryList paints={paints} sortKey={sortKey} filter={filter} />
      )}
    </Screen>
  );
}
