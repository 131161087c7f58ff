import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ThemedStatusBar } from '../../components/ThemedStatusBar';

/** Replaces the app when it cannot start, or after a render error (`errorCode` is undefined). */
export function BlockingErrorScreen({ errorCode, onRetry }) {
  const { t } = useTranslation();
  const translatePart = part =>
    t([`common.blockingErrors.${errorCode}.${part}`, `common.blockingErrors.unexpected.${part}`]);
  const title = translatePart('title');
  const message = translatePart('message');
  return (
    <Screen>
      <ThemedStatusBar />
      <EmptyState icon={TriangleAlert} title={title} message={message}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
