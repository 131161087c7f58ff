import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { useCategories } from '../shared/projects/useCategories';
import { useCategoryForm } from '../shared/projects/useCategoryForm';

export function CategoryField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'categoryId' });
  const categories = useCategories();
  const { addCategory } = useCategoryForm();

  async function addAndSelectCategory() {
    const category = await addCategory();
    if (category) field.onChange(category.id);
  }

  return (
    <View role="radiogroup" aria-label={t('projects.form.category')}>
      <Text aria-hidden variant="captionStrong" color="textMuted">
        {t('projects.form.category')}
      </Text>
      <View style={styles.chips}>
        {[{ id: null, name: t('projects.noCategory') }, ...categories].map(category => (
          <Chip
            key={category.id}
            role="radio"
            label={category.name}
            isSelected={category.id === field.value}
            onPress={() => field.onChange(category.id)}
          />
        ))}
        <Chip label={t('projects.categories.add')} icon={Plus} onPress={addAndSelectCategory} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
