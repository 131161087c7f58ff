import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useCatalog } from '../../modules/app/useCatalog';
import { useServices } from '../../modules/app/useServices';
import { useStores } from '../../modules/app/useStores';
import { deleteProject } from '../../modules/projects/deleteRecords';
import { duplicateProject } from '../../modules/projects/duplicateProject';
import { formatRecipe } from '../../modules/projects/formatRecipe';
import { getProjectEntries, getProjectPhotos } from '../../modules/projects/projectSelectors';
import { translateError } from '../shared/translateError';
import { useCopyText } from '../shared/useCopyText';

/** Returns a function that shows the menu of a project. */
export function useProjectActions(project) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const catalog = useCatalog();
  const { files } = useServices();
  const copyText = useCopyText();
  const { runWithProgress, showActionSheet, showConfirmation, showToast } = useOverlays();
  const projectId = project.id;

  async function openDuplicate() {
    try {
      const copy = await runWithProgress(t('projects.detail.duplicating'), () =>
        duplicateProject({ stores, files }, projectId, t('projects.detail.duplicateSuffix')),
      );
      navigation.replace('ProjectDetail', { projectId: copy.id });
      showToast({ message: t('projects.detail.duplicated') });
    } catch (error) {
      showToast({ message: translateError(t, error, 'projects') });
    }
  }

  function setStatus(status) {
    stores.projects.getState().updateProject(projectId, { status });
    showToast({ message: t(`projects.detail.statusChanged.${status}`) });
  }

  async function confirmDeletion() {
    const photoCount = getProjectPhotos(stores.projects.getState(), projectId).length;
    const isConfirmed = await showConfirmation({
      title: t('projects.detail.deleteTitle', { name: project.name }),
      message: t('projects.detail.deleteMessage', { count: photoCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteProject({ stores, files }, projectId);
    showToast({ message: t('projects.detail.deleted') });
  }

  return function showProjectActions() {
    const entries = getProjectEntries(stores.projects.getState(), projectId);
    showActionSheet({
      title: project.name,
      actions: [
        {
          label: t('projects.form.editTitle'),
          icon: Pencil,
          onPress: () => navigation.navigate('ProjectForm', { projectId }),
        },
        entries.length > 0 && {
          label: t('projects.convert.title'),
          icon: ArrowLeftRight,
          onPress: () => navigation.navigate('ConvertPalette', { projectId }),
        },
        entries.length > 0 && {
          label: t('projects.detail.copyRecipe'),
          icon: ClipboardCopy,
          onPress: () =>
            copyText(
              formatRecipe(project, entries, { catalog, translate: t }),
              t('projects.detail.recipeCopied'),
            ),
        },
        { label: t('projects.detail.duplicate'), icon: Copy, onPress: openDuplicate },
        project.status === 'active'
          ? {
              label: t('projects.detail.archive'),
              icon: Archive,
              onPress: () => setStatus('archived'),
            }
          : {
              label: t('projects.detail.unarchive'),
              icon: ArchiveRestore,
              onPress: () => setStatus('active'),
            },
        {
          label: t('projects.detail.delete'),
          icon: Trash,
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ],
    });
  };
}
