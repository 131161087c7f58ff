import { useTranslation } from 'react-i18next';
import { useStoreState } from '../../modules/app/useStores';
import { getElapsedPeriod } from '../../modules/settings/getElapsedPeriod';

/** Returns when the last backup was made, such as "3 days ago" or "Never". */
export function useLastBackupLabel() {
  const { t } = useTranslation();
  const lastBackupAt = useStoreState('settings', state => state.lastBackupAt);
  if (!lastBackupAt) return t('settings.elapsed.never');
  const { unit, count } = getElapsedPeriod(new Date(lastBackupAt), new Date());
  return t(`settings.elapsed.${unit}`, { count });
}
