import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TitleHeader } from '../../../components/TitleHeader';
import { useSetting } from '../useSetting';
import { SwatchFan } from './SwatchFan';

/** Replaces a tab while `projectsEnabled` is off. */
export function ComingSoon({ title, message }) {
  const { t } = useTranslation();
  const [, setProjectsEnabled] = useSetting('projectsEnabled');
  return (
    <Screen isWide header={<TitleHeader title={title} />}>
      <EmptyState
        illustration={<SwatchFan />}
        title={t('projects.comingSoon.title')}
        message={message}
      >
        <Button
          label={t('projects.comingSoon.enable')}
          variant="secondary"
          onPress={() => setProjectsEnabled(true)}
        />
      </EmptyState>
    </Screen>
  );
}
