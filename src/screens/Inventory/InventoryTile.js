import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ColorStrip } from '../../components/ColorStrip';
import { Text } from '../../components/Text';
import { FONTS, RADII, SPACING } from '../../components/theme/scales';
import { Touchable } from '../../components/Touchable';
import { useStoreState } from '../../modules/app/useStores';
import { getOwnedQuantity } from '../../modules/inventory/inventorySelectors';
import { getContrastingHex } from '../../utils/color/contrast';
import { joinDetails } from '../../utils/joinDetails';
import { useItemActions } from './useItemActions';

export const MIN_TILE_WIDTH = 90;

export const InventoryTile = memo(function InventoryTile({ paint }) {
  const { t } = useTranslation();
  const quantity = useStoreState('inventory', state => getOwnedQuantity(state, paint.id));
  const itemActions = useItemActions(paint);
  const textColor = paint.hex ? getContrastingHex(paint.hex) : 'text';
  const quantityText = t('inventory.quantityMark', { quantity });

  return (
    <Touchable
      aria-label={joinDetails(paint.name, paint.brandName, paint.sku, quantityText)}
      style={styles.tile}
      {...itemActions}
    >
      <ColorStrip paints={[paint]} borderRadius={RADII.swatch} style={StyleSheet.absoluteFill} />
      <View style={styles.top}>
        {quantity !== 1 && (
          <Text
            variant="tabLabel"
            color={textColor}
            style={[styles.quantity, { backgroundColor: paint.hex }]}
          >
            {quantityText}
          </Text>
        )}
      </View>
      <Text variant="tabLabel" color={textColor} numberOfLines={3} style={styles.name}>
        {paint.name}
      </Text>
      {paint.sku !== '' && (
        <Text variant="tabLabel" color={textColor} numberOfLines={1} style={styles.sku}>
          {paint.sku}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 88, padding: 6 },
  top: { flexGrow: 1, minHeight: SPACING.lg, alignItems: 'flex-end' },
  // The flat background keeps the quantity readable over a metallic's sheen.
  quantity: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.small,
    fontFamily: FONTS.semibold,
  },
  name: { fontFamily: FONTS.semibold },
  sku: { fontFamily: FONTS.regular },
});
