import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';

export function PickerScreen() {
  const { t } = useTranslation();
  return <Screen header={<TitleHeader title={t('common.tabs.picker')} />} />;
}
