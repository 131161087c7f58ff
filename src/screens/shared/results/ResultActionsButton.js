import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';

export function ResultActionsButton({ paint, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      label={t('results.actions.open', { name: paint.name })}
      icon={EllipsisVertical}
      variant="subtle"
      onPress={onPress}
    />
  );
}
