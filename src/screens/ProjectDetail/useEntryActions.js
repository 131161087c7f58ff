import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Info from 'lucide-react-native/icons/info';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { resolvePaintReference } from '../../modules/catalog/paintReference';
import { revertPaintSwaps } from '../../modules/projects/applyPaintSwaps';
import { removeEntry, restoreEntry, updateEntryFields } from '../../modules/projects/paletteEdits';
import { getEntryPaintReferences } from '../../modules/projects/paletteEntry';
import { swapEntryPaint } from '../../modules/projects/swapEntryPaint';
import { joinDetails } from '../../utils/joinDetails';
import { EntryForm } from './EntryForm';
import { SwapCandidates } from './SwapCandidates';

/** Returns `showEntryActions({name, moveActions})`, which shows the menu of a palette entry. */
export function useEntryActions(entry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalog = useCatalog();
  const editPalette = useStoreState('projects', state => state.editPalette);
  const { showActionSheet, showSheet, showToast } = useOverlays();

  function editWithUndo({ message, edit, revert }) {
    editPalette(entry.projectId, edit);
    showToast({
      message,
      actionLabel: t('common.undo'),
      onAction: () => editPalette(entry.projectId, revert),
    });
  }

  async function editFields(title) {
    const fields = await showSheet({
      title,
      renderContent: close => (
        <EntryForm
          projectId={entry.projectId}
          initialFields={{ label: entry.label, modelPart: entry.modelPart }}
          submitLabel={t('common.save')}
          onSubmit={close}
        />
      ),
    });
    if (fields)
      editPalette(entry.projectId, entries => updateEntryFields(entries, entry.id, fields));
  }

  async function swapPaint() {
    const paint = await showSheet({
      title: t('projects.swap.title'),
      isFullHeight: true,
      renderContent: close => <SwapCandidates entry={entry} onSelect={close} />,
    });
    if (!paint) return;
    editWithUndo({
      message: t('projects.swap.swapped', { name: paint.name }),
      edit: entries =>
        entries.map(other => (other.id === entry.id ? swapEntryPaint(other, paint) : other)),
      revert: entries => revertPaintSwaps(entries, [entry]),
    });
  }

  function remove(name) {
    editWithUndo({
      message: t('projects.palette.removed', { name }),
      edit: entries => removeEntry(entries, entry.id),
      revert: entries => restoreEntry(entries, entry),
    });
  }

  function createDetailsAction(reference) {
    const paint = resolvePaintReference(catalog, reference);
    return (
      !paint.isMissing && {
        label: entry.mixture ? paint.name : t('projects.palette.paintDetails'),
        description: joinDetails(paint.brandName, paint.line, paint.sku),
        icon: Info,
        onPress: () => navigation.push('PaintDetail', { paintId: paint.id }),
      }
    );
  }

  return function showEntryActions({ name, moveActions }) {
    showActionSheet({
      title: name,
      actions: [
        ...getEntryPaintReferences(entry).map(createDetailsAction),
        { label: t('projects.palette.editEntry'), icon: Tag, onPress: () => editFields(name) },
        { label: t('projects.swap.title'), icon: ArrowLeftRight, onPress: swapPaint },
        ...moveActions,
        {
          label: t('projects.palette.remove'),
          icon: Trash,
          isDestructive: true,
          onPress: () => remove(name),
        },
      ],
    });
  };
}
