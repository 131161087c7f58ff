import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStores } from '../../modules/app/useStores';
import { createCustomPaint, deleteCustomPaint } from '../../modules/inventory/customPaintActions';
import {
  customPaintFormSchema,
  getCustomPaintFormValues,
} from '../../modules/inventory/customPaintForm';
import { useUnsavedChangesGuard } from '../shared/useUnsavedChangesGuard';

/** Edits the custom paint `paintId`, or creates one, to which `barcode` is linked if given. */
export function useCustomPaintForm({ paintId, barcode, initialName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showConfirmation, showToast } = useOverlays();
  const stores = useStores();
  const catalog = useCatalog();
  const { customPaints, updateCustomPaint } = stores.catalogOverrides.getState();
  const record = customPaints.find(({ id }) => id === paintId);
  const [isOwned, setIsOwned] = useState(true);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: getCustomPaintFormValues(record ?? { name: initialName }),
    resolver: valibotResolver(customPaintFormSchema),
  });
  const allowRemoval = useUnsavedChangesGuard(formState.isDirty);

  function saveFields(fields) {
    // A second tap during the closing transition must not create a second paint.
    if (!navigation.isFocused()) return;
    if (paintId) {
      updateCustomPaint(paintId, fields);
    } else {
      createCustomPaint(stores, fields, { brands: catalog.getBrands(), barcode, isOwned });
      const messageKey = isOwned ? 'inventory.addedToInventory' : 'inventory.customPaint.saved';
      showToast({ message: t(messageKey, { name: fields.name }) });
    }
    allowRemoval();
    navigation.goBack();
  }

  async function deletePaint() {
    const isConfirmed = await showConfirmation({
      title: t('inventory.customPaint.deleteTitle', { name: record.name }),
      message: t('inventory.customPaint.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    allowRemoval();
    // The screen below is the deleted paint's detail, so it closes too.
    navigation.pop(2);
    deleteCustomPaint(stores, catalog.getPaintById(paintId));
  }

  return { control, isOwned, setIsOwned, savePaint: handleSubmit(saveFields), deletePaint };
}
