import { useNavigation } from '@react-navigation/native';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { useStoreState } from '../../modules/app/useStores';
import { getOwnedPaintIds } from '../../modules/inventory/inventorySelectors';

const MIN_TILE_WIDTH = 132;

function CountTile({ icon, count, label, onPress }) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Touchable
        feedback="highlight"
        aria-label={`${count} ${label}`}
        onPress={onPress}
        style={styles.content}
      >
        <Icon icon={icon} color="textMuted" />
        <View style={styles.labels}>
          <Text variant="title">{count}</Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      </Touchable>
    </Card>
  );
}

export function CountTiles({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownedCount = useStoreState('inventory', state => getOwnedPaintIds(state).length);
  const shoppingCount = useStoreState('shopping', state => state.items.length);
  return (
    <View style={[styles.tiles, style]}>
      <CountTile
        icon={LibraryBig}
        count={ownedCount}
        label={t('projects.dashboard.inInventory')}
        onPress={() => navigation.navigate('Inventory')}
      />
      <CountTile
        icon={ShoppingBasket}
        count={shoppingCount}
        label={t('common.toBuy')}
        onPress={() => navigation.navigate('ShoppingList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexShrink: 1 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: 14,
  },
  labels: { flex: 1 },
});
