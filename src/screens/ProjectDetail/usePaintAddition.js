import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useStoreState } from '../../modules/app/useStores';
import { usePaintSelection } from '../shared/paintSearch/usePaintSelection';
import { EntryForm } from './EntryForm';

/**
 * Returns `addPaint(modelPart)`. It searches the catalog and asks for the label, with `modelPart`
 * preselected, and repeats for as long as the painter continues.
 */
export function usePaintAddition(projectId) {
  const { t } = useTranslation();
  const addEntries = useStoreState('projects', state => state.addEntries);
  const selectPaint = usePaintSelection();
  const { showSheet } = useOverlays();

  return async function addPaint(modelPart) {
    const title = t('projects.palette.addPaint');
    const paint = await selectPaint({ title });
    if (!paint) return;
    const result = await showSheet({
      title,
      renderContent: close => (
        <EntryForm
          projectId={projectId}
          paint={paint}
          initialFields={{ label: '', modelPart }}
          submitLabel={t('projects.entry.add')}
          onSubmit={fields => close({ fields })}
          onSubmitAndContinue={fields => close({ fields, shouldContinue: true })}
        />
      ),
    });
    if (!result) return;
    addEntries(projectId, [{ paint, ...result.fields }]);
    if (result.shouldContinue) await addPaint(result.fields.modelPart);
  };
}
