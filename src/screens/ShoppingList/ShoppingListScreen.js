import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { formatShoppingList, groupShoppingItems } from '../../modules/shopping/shoppingList';
import { createBrandListGroup } from '../shared/inventory/createBrandListGroup';
import { useListColumnCount } from '../shared/inventory/useListColumnCount';
import { usePaintSelection } from '../shared/paintSearch/usePaintSelection';
import { useCopyText } from '../shared/useCopyText';
import { ShoppingRow } from './ShoppingRow';

export function ShoppingListScreen() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const copyText = useCopyText();
  const selectPaint = usePaintSelection();
  const columnCount = useListColumnCount();
  const items = useStoreState('shopping', state => state.items);
  const addPaints = useStoreState('shopping', state => state.addPaints);
  const brandGroups = useMemo(() => groupShoppingItems(items, catalog), [items, catalog]);
  const addLabel = t('inventory.shopping.addToList');

  async function addPaintFromSearch() {
    const paint = await selectPaint({ title: addLabel });
    if (paint) addPaints([paint]);
  }

  if (items.length === 0) {
    return (
      <Screen isWide header={<NavigationHeader title={t('inventory.shopping.title')} />}>
        <EmptyState
          icon={ShoppingBasket}
          title={t('inventory.shopping.emptyTitle')}
          message={t('inventory.shopping.emptyMessage')}
        >
          <Button
            label={t('inventory.shopping.findPaint')}
            icon={Plus}
            onPress={addPaintFromSearch}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      isWide
      isScrollable={false}
      header={
        <NavigationHeader title={t('inventory.shopping.title')}>
          <IconButton label={addLabel} icon={Plus} onPress={addPaintFromSearch} />
        </NavigationHeader>
      }
      footer={
        <Button
          label={t('inventory.shopping.copy')}
          icon={Copy}
          onPress={() => copyText(formatShoppingList(brandGroups))}
        />
      }
    >
      <GroupedList
        groups={brandGroups.map(group => createBrandListGroup(group, t))}
        columnCount={columnCount}
        renderItem={paint => <ShoppingRow paint={paint} />}
      />
    </Screen>
  );
}
