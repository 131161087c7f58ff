import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { Section } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import { useStores, useStoreState } from '../../modules/app/useStores';
import { MAX_QUANTITY } from '../../modules/inventory/inventoryItem';
import { getInventoryItem } from '../../modules/inventory/inventorySelectors';
import { NoteForm } from './NoteForm';

/** The quantity of `paint`, and its note once the inventory has an item for it. */
export function InventorySection({ paint }) {
  const { t } = useTranslation();
  const { showSheet } = useOverlays();
  const { setQuantity, setNote } = useStores().inventory.getState();
  const item = useStoreState('inventory', state => getInventoryItem(state, paint.id));

  // The text is stored however the sheet closes, so a stray tap outside it loses nothing.
  async function editNote() {
    let note = item.note;
    await showSheet({
      title: paint.name,
      renderContent: close => (
        <NoteForm initialNote={item.note} onChange={text => (note = text)} onDone={() => close()} />
      ),
    });
    setNote(paint, note.trim());
  }

  return (
    <Section>
      <ListRow
        label={t('results.detail.quantity')}
        trailing={
          <Stepper
            label={t('inventory.quantityOf', { name: paint.name })}
            value={item?.quantity ?? 0}
            max={MAX_QUANTITY}
            onChange={quantity => setQuantity(paint, quantity)}
          />
        }
      />
      {item && (
        <ListRow
          label={t(item.note ? 'results.detail.note' : 'results.detail.addNote')}
          description={item.note}
          color={item.note ? 'text' : 'textMuted'}
          onPress={editNote}
        />
      )}
    </Section>
  );
}
