import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStores } from '../../modules/app/useStores';
import { moveModelPart, renameModelPart } from '../../modules/projects/paletteEdits';
import { entryFieldsSchema, MAX_ENTRY_TEXT_LENGTH } from '../../modules/projects/paletteEntry';
import { usePaintSelection } from '../shared/paintSearch/usePaintSelection';
import { createMoveActions } from '../shared/projects/createMoveActions';
import { NameForm } from '../shared/projects/NameForm';
import { EntryForm } from './EntryForm';

const modelPartNameSchema = v.object({ name: entryFieldsSchema.entries.modelPart });

export function useModelPartActions(projectId) {
  const { t } = useTranslation();
  const { addEntries, editPalette } = useStores().projects.getState();
  const selectPaint = usePaintSelection();
  const { showActionSheet, showSheet } = useOverlays();

  /** Searches the catalog, then asks for the label, with `modelPart` preselected. */
  async function addPaint(modelPart) {
    const title = t('projects.palette.addPaint');
    const paint = await selectPaint({ title });
    if (!paint) return;
    const fields = await showSheet({
      title,
      renderContent: close => (
        <EntryForm
          projectId={projectId}
          paint={paint}
          initialFields={{ label: '', modelPart }}
          submitLabel={t('projects.entry.add')}
          onSubmit={close}
        />
      ),
    });
    if (fields) addEntries(projectId, [{ paint, ...fields }]);
  }

  async function requestNewName(modelPart, title) {
    const name = await showSheet({
      title,
      renderContent: close => (
        <NameForm
          label={t('projects.entry.custom.modelPart')}
          schema={modelPartNameSchema}
          initialName={modelPart}
          maxLength={MAX_ENTRY_TEXT_LENGTH}
          onSubmit={close}
        />
      ),
    });
    if (name !== null) editPalette(projectId, entries => renameModelPart(entries, modelPart, name));
  }

  function showModelPartActions({ modelPart, number }, { title, modelPartCount }) {
    const renameLabel = t(
      modelPart ? 'projects.palette.renameModelPart' : 'projects.palette.nameModelPart',
    );
    const moveActions = createMoveActions(t, {
      index: number - 1,
      itemCount: modelPartCount,
      onMove: toIndex =>
        editPalette(projectId, entries => moveModelPart(entries, number - 1, toIndex)),
    });
    showActionSheet({
      title,
      actions: [
        { label: renameLabel, icon: Pencil, onPress: () => requestNewName(modelPart, renameLabel) },
        ...(number === null ? [] : moveActions),
      ],
    });
  }

  return { addPaint, showModelPartActions };
}
