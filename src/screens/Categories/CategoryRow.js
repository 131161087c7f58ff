import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { createUseStyles } from '../../components/theme/createUseStyles';
import { SPACING } from '../../components/theme/scales';
import { useStores, useStoreState } from '../../modules/app/useStores';
import { deleteCategory } from '../../modules/projects/deleteRecords';
import { createMoveActions } from '../shared/projects/createMoveActions';
import { DragHandle } from '../shared/projects/SortableList';
import { useCategoryForm } from '../shared/projects/useCategoryForm';

export function CategoryRow({ category, index, categoryCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const stores = useStores();
  const { showActionSheet, showConfirmation } = useOverlays();
  const { renameCategory } = useCategoryForm();
  const projectCount = useStoreState(
    'projects',
    state => state.projects.filter(project => project.categoryId === category.id).length,
  );

  async function confirmDeletion() {
    const isConfirmed = await showConfirmation({
      title: t('projects.categories.deleteTitle', { name: category.name }),
      message: t('projects.categories.deleteMessage', { count: projectCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteCategory(stores, category.id);
  }

  function showActions() {
    showActionSheet({
      title: category.name,
      actions: [
        {
          label: t('projects.categories.rename'),
          icon: Pencil,
          onPress: () => renameCategory(category),
        },
        ...createMoveActions(t, {
          index,
          itemCount: categoryCount,
          onMove: toIndex => stores.categories.getState().moveCategory(category.id, toIndex),
        }),
        { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <View style={[styles.row, index > 0 && styles.divided]}>
      <View style={styles.main}>
        <ListRow
          label={category.name}
          description={t('projects.categories.projectCount', { count: projectCount })}
          trailing={null}
          onPress={showActions}
        />
      </View>
      <DragHandle />
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  main: { flex: 1 },
}));
