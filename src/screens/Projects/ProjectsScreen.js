import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/TitleHeader';
import { useStoreState } from '../../modules/app/useStores';
import { ComingSoon } from '../shared/projects/ComingSoon';
import { NoActiveProjects } from '../shared/projects/NoActiveProjects';
import { ProjectList } from './ProjectList';

export function ProjectsScreen({ navigation }) {
  const { t } = useTranslation();
  const projectsEnabled = useStoreState('settings', state => state.projectsEnabled);
  const hasProjects = useStoreState('projects', state => state.projects.length > 0);
  if (!projectsEnabled) {
    return <ComingSoon title={t('projects.title')} message={t('projects.comingSoon.projects')} />;
  }

  return (
    <Screen
      isWide
      isScrollable={!hasProjects}
      header={
        <TitleHeader title={t('projects.title')}>
          {hasProjects && (
            <IconButton
              label={t('projects.newProject')}
              icon={Plus}
              variant="primary"
              onPress={() => navigation.navigate('ProjectForm')}
            />
          )}
        </TitleHeader>
      }
    >
      {hasProjects ? <ProjectList /> : <NoActiveProjects />}
    </Screen>
  );
}
