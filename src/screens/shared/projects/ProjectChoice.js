import truncate from 'lodash/truncate';
import unionBy from 'lodash/unionBy';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { ChipField } from './ChipField';

const RECENT_PROJECT_COUNT = 4;
const MAX_CHIP_LABEL_LENGTH = 24;

/** Chooses among `projects`, most recent first. A null `selectedProject` means a new project. */
export function ProjectChoice({ projects, selectedProject, onSelect }) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const visibleProjects = unionBy(
    projects.slice(0, RECENT_PROJECT_COUNT),
    selectedProject ? [selectedProject] : [],
    'id',
  );
  if (projects.length === 0) return null;

  function showAllProjects() {
    showActionSheet({
      title: t('projects.addToProject.project'),
      actions: projects.map(project => ({
        label: project.name,
        isSelected: project.id === selectedProject?.id,
        onPress: () => onSelect(project),
      })),
    });
  }

  return (
    <ChipField label={t('projects.addToProject.project')}>
      <Chip
        role="radio"
        label={t('projects.newProject')}
        icon={Plus}
        isSelected={selectedProject === null}
        onPress={() => onSelect(null)}
      />
      {visibleProjects.map(project => (
        <Chip
          key={project.id}
          role="radio"
          label={truncate(project.name, { length: MAX_CHIP_LABEL_LENGTH, omission: '…' })}
          aria-label={project.name}
          isSelected={project.id === selectedProject?.id}
          onPress={() => onSelect(project)}
        />
      ))}
      {projects.length > visibleProjects.length && (
        <Chip label={t('projects.addToProject.moreProjects')} onPress={showAllProjects} />
      )}
    </ChipField>
  );
}
