import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';

export function RowQuantity({ row }) {
  const { t } = useTranslation();
  return (
    <Text variant="bodyStrong" color={row.unreadableQuantity ? 'warning' : 'textMuted'}>
      {t('transfer.review.quantity', { quantity: row.quantity })}
    </Text>
  );
}
