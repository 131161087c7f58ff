import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../../components/overlays/useOverlays';
import { useStores } from '../../../modules/app/useStores';
import {
  createCategoryFieldsSchema,
  MAX_CATEGORY_NAME_LENGTH,
} from '../../../modules/projects/category';
import { NameForm } from './NameForm';

/** Returns functions that ask for a category name in a sheet and store it. */
export function useCategoryForm() {
  const { t } = useTranslation();
  const { categories: store } = useStores();
  const { showSheet } = useOverlays();

  function requestName(title, category) {
    const schema = createCategoryFieldsSchema(store.getState().categories, category?.id);
    return showSheet({
      title,
      renderContent: close => (
        <NameForm
          label={t('projects.categories.name')}
          schema={schema}
          initialName={category?.name}
          maxLength={MAX_CATEGORY_NAME_LENGTH}
          onSubmit={close}
        />
      ),
    });
  }

  /** Resolves with the new category, or with null when the sheet is dismissed. */
  async function addCategory() {
    const name = await requestName(t('projects.categories.add'));
    return name === null ? null : store.getState().addCategory(name);
  }

  async function renameCategory(category) {
    const name = await requestName(t('projects.categories.rename'), category);
    if (name !== null) store.getState().renameCategory(category.id, name);
  }

  return { addCategory, renameCategory };
}
