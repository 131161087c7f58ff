import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStores } from '../../modules/app/useStores';
import { moveModelPart, renameModelPart } from '../../modules/projects/paletteEdits';
import { entryFieldsSchema, MAX_ENTRY_TEXT_LENGTH } from '../../modules/projects/paletteEntry';
import { createMoveActions } from '../shared/projects/createMoveActions';
import { NameForm } from '../shared/projects/NameForm';

const modelPartNameSchema = v.object({ name: entryFieldsSchema.entries.modelPart });

/** Returns `showModelPartActions(group, {title, modelPartCount})`, the menu of a palette group. */
export function useModelPartActions(projectId) {
  const { t } = useTranslation();
  const { editPalette } = useStores().projects.getState();
  const { showActionSheet, showSheet } = useOverlays();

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

  return function showModelPartActions({ modelPart, number }, { title, modelPartCount }) {
    if (number === null) {
      requestNewName(modelPart, t('projects.palette.nameModelPart'));
      return;
    }
    const renameLabel = t('projects.palette.renameModelPart');
    showActionSheet({
      title,
      actions: [
        { label: renameLabel, icon: Pencil, onPress: () => requestNewName(modelPart, renameLabel) },
        ...createMoveActions(t, {
          index: number - 1,
          itemCount: modelPartCount,
          onMove: toIndex =>
            editPalette(projectId, entries => moveModelPart(entries, number - 1, toIndex)),
        }),
      ],
    });
  };
}
