import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { IconButton } from '../../components/IconButton';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { formatShoppingList } from '../../modules/shopping/shoppingList';
import { createBrandListGroup } from '../shared/inventory/createBrandListGroup';
import { PurchaseCard } from '../shared/inventory/PurchaseCard';
import { useListColumnCount } from '../shared/inventory/useListColumnCount';
import { useShoppingListAddition } from '../shared/inventory/useShoppingListAddition';
import { usePaintSelection } from '../shared/paintSearch/usePaintSelection';
import { useCopyText } from '../shared/useCopyText';
import { ShoppingRow } from './ShoppingRow';
import { useShoppingList } from './useShoppingList';

export function ShoppingListScreen() {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const selectPaint = usePaintSelection();
  const columnCount = useListColumnCount();
  const addToShoppingList = useShoppingListAddition();
  const { purchaseLog, listedGroups, visibleGroups } = useShoppingList();
  const addLabel = t('inventory.shopping.addToList');

  async function addPaintFromSearch() {
    const paint = await selectPaint({ title: addLabel });
    if (paint) addToShoppingList(paint);
  }

  if (visibleGroups.length === 0) {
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
        <>
          <PurchaseCard purchaseLog={purchaseLog} />
          <Button
            label={t('inventory.shopping.copy')}
            icon={Copy}
            isDisabled={listedGroups.length === 0}
            onPress={() => copyText(formatShoppingList(listedGroups))}
          />
        </>
      }
    >
      <GroupedList
        groups={visibleGroups.map(group => createBrandListGroup(group, t))}
        columnCount={columnCount}
        renderItem={paint => <ShoppingRow paint={paint} purchaseLog={purchaseLog} />}
      />
    </Screen>
  );
}
