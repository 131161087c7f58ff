import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';
import { useStores } from '../../modules/app/useStores';

const RETRY_INTERVAL_MS = 5000;

/**
 * Shows a banner below `children` while changes are not stored, and retries the write. It also
 * reports, until dismissed, that stored data was damaged.
 */
export function StorageNotice({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { flush, loadStatus, statusStore } = useStores().persistence;
  const hasWriteFailed = useStore(statusStore, state => state.hasWriteFailed);
  const [hasDamage, setHasDamage] = useState(Object.values(loadStatus).includes('damaged'));
  const isVisible = hasWriteFailed || hasDamage;

  useEffect(() => {
    if (!hasWriteFailed) return;
    const intervalId = setInterval(flush, RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasWriteFailed, flush]);

  const banner = hasWriteFailed ? (
    <Banner tone="danger" message={t('common.storage.notSaved')}>
      <IconButton label={t('common.retry')} icon={RotateCw} onPress={flush} />
    </Banner>
  ) : (
    <Banner tone="warning" message={t('common.storage.damaged')}>
      <IconButton label={t('common.dismiss')} icon={X} onPress={() => setHasDamage(false)} />
    </Banner>
  );

  return (
    <View style={styles.container}>
      <SafeAreaInsetsContext value={isVisible ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {isVisible && <View style={[styles.notice, { marginBottom: insets.bottom }]}>{banner}</View>}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.surface },
  notice: { padding: SPACING.sm },
}));
