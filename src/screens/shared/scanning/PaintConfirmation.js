import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { SPACING } from '../../../components/theme/scales';
import { MAX_QUANTITY } from '../../../modules/inventory/inventoryItem';
import { PurchaseSummary } from '../inventory/PurchaseSummary';
import { NearDuplicates } from './NearDuplicates';

/** The content of the usePaintConfirmation sheet. */
export function PaintConfirmation({ paint, purchases, unknownBarcode, onConfirm }) {
  const { t } = useTranslation();
  const [quantity, setQuantity] = useState(1);
  const [shouldLinkBarcode, setShouldLinkBarcode] = useState(Boolean(unknownBarcode));
  const quantityLabel = t('scanning.confirmation.quantity');

  return (
    <>
      <NearDuplicates paint={paint} />
      {unknownBarcode && (
        <SwitchRow
          label={t('scanning.confirmation.linkBarcode')}
          description={unknownBarcode}
          isOn={shouldLinkBarcode}
          onChange={setShouldLinkBarcode}
        />
      )}
      <ListRow
        label={quantityLabel}
        trailing={
          <Stepper
            label={quantityLabel}
            value={quantity}
            min={1}
            max={MAX_QUANTITY}
            onChange={setQuantity}
          />
        }
      />
      <View style={styles.actions}>
        <Button
          label={t('scanning.confirmation.add')}
          onPress={() => onConfirm({ quantity, shouldLinkBarcode })}
        />
        {shouldLinkBarcode && (
          <Button
            label={t('scanning.confirmation.linkOnly')}
            variant="secondary"
            onPress={() => onConfirm({ quantity: 0, shouldLinkBarcode })}
          />
        )}
        {purchases.length > 0 && <PurchaseSummary purchases={purchases} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
