import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../components/theme/scales';
import { PurchaseSummary } from './PurchaseSummary';

/** The summary of a usePurchaseLog on a surface of its own, once a paint has been added. */
export function PurchaseCard({ purchaseLog: { purchases, undoLastPurchase } }) {
  if (purchases.length === 0) return null;
  return (
    <Card style={styles.card}>
      <PurchaseSummary purchases={purchases} onUndo={undoLastPurchase} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
});
