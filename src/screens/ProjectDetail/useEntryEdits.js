import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStores } from '../../modules/app/useStores';
import { revertPaintSwaps } from '../../modules/projects/applyPaintSwaps';
import { removeEntry, restoreEntry, updateEntryFields } from '../../modules/projects/paletteEdits';
import { detachPhoto } from '../../modules/projects/paletteEntry';
import { getPhoto } from '../../modules/projects/projectSelectors';
import { swapEntryPaint } from '../../modules/projects/swapEntryPaint';
import { EntryForm } from './EntryForm';
import { SwapCandidates } from './SwapCandidates';

/** Returns the flows that change a palette entry. */
export function useEntryEdits(entry) {
  const { t } = useTranslation();
  const { projects: store } = useStores();
  const { editPalette } = store.getState();
  const { showSheet, showToast } = useOverlays();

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
    if (!fields) return;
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

  function removeFromPalette(name) {
    editWithUndo({
      message: t('projects.palette.removed', { name }),
      edit: entries => removeEntry(entries, entry.id),
      // The photo can be deleted while Undo is offered.
      revert: entries =>
        restoreEntry(
          entries,
          getPhoto(store.getState(), entry.photoId) ? entry : detachPhoto(entry),
        ),
    });
  }

  return { editFields, swapPaint, removeFromPalette };
}
