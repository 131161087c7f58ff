import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../components/theme/scales';
import { PurchaseSummary } from './PurchaseSummary';

/** The summary of a usePurchaseLog on a surface of its own, once a paint has been added. */
export function PurchaseCard({ purchaseLog: { purchases, undoPurchase } }) {
  if (purchases.length === 0) return null;
  return (
    <Card style={styles.card}>
      <PurchaseSummary purchases={purchases} onUndo={() => undoPurchase(purchases.at(-1).paint)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.sm },
});
