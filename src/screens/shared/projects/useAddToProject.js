import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useServices } from '../../../modules/app/useServices';
import { useStores } from '../../../modules/app/useStores';
import { containsDrafts } from '../../../modules/projects/containsDrafts';
import { MAX_PHOTO_COUNT } from '../../../modules/projects/projectPhoto';
import { getPhoto, getProject } from '../../../modules/projects/projectSelectors';
import { saveToProject } from '../../../modules/projects/saveToProject';
import { AddToProjectForm } from './AddToProjectForm';

/**
 * Returns `addToProject({entries, photo})`, which resolves with true once the entries are saved.
 * `entries` are drafts for createEntryRecord, and `photo` is the `source` of saveToProject. Entries
 * from a project's own photo are saved without a question, and only once however often it is tapped.
 */
export function useAddToProject() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const { files } = useServices();
  const { showSheet, showToast } = useOverlays();

  function showProjectToast(project, messageKey) {
    showToast({
      message: t(`projects.addToProject.${messageKey}`, {
        name: project.name,
        limit: MAX_PHOTO_COUNT,
      }),
      actionLabel: t('projects.addToProject.open'),
      onAction: () =>
        navigation.navigate('ProjectDetail', { projectId: project.id }, { pop: true }),
    });
  }

  async function saveEntries(project, entries, photo) {
    const { isPhotoSkipped } = await saveToProject({ stores, files }, project, entries, photo);
    showProjectToast(project, isPhotoSkipped ? 'addedWithoutPhoto' : 'added');
  }

  return async function addToProject({ entries, photo = null }) {
    const state = stores.projects.getState();
    const sourcePhoto = getPhoto(state, photo?.photoId);
    if (sourcePhoto) {
      const project = getProject(state, sourcePhoto.projectId);
      if (containsDrafts(state, sourcePhoto, entries)) showProjectToast(project, 'alreadyAdded');
      else await saveEntries(project, entries, photo);
      return true;
    }
    const isSaved = await showSheet({
      title: t('projects.addToProject.title'),
      renderContent: close => (
        <AddToProjectForm
          drafts={entries}
          onSave={async (project, drafts) => {
            await saveEntries(project, drafts, photo);
            close(true);
          }}
        />
      ),
    });
    return Boolean(isSaved);
  };
}
