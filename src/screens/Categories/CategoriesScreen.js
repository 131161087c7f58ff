import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SPACING } from '../../components/theme/scales';
import { useStoreState } from '../../modules/app/useStores';
import { SortableList } from '../shared/projects/SortableList';
import { useCategories } from '../shared/projects/useCategories';
import { useCategoryForm } from '../shared/projects/useCategoryForm';
import { CategoryRow } from './CategoryRow';

export function CategoriesScreen() {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef();
  const categories = useCategories();
  const moveCategory = useStoreState('categories', state => state.moveCategory);
  const { addCategory } = useCategoryForm();

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('projects.categories.title')} />}
      footer={<Button label={t('projects.categories.add')} icon={Plus} onPress={addCategory} />}
    >
      <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        {categories.length === 0 ? (
          <EmptyState
            icon={Tags}
            title={t('projects.categories.emptyTitle')}
            message={t('projects.categories.emptyMessage')}
          />
        ) : (
          <Section footnote={t('projects.categories.hint')}>
            <SortableList
              records={categories}
              scrollRef={scrollRef}
              onMove={moveCategory}
              renderRecord={(category, index) => (
                <CategoryRow category={category} index={index} categoryCount={categories.length} />
              )}
            />
          </Section>
        )}
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg, paddingTop: SPACING.xs },
});
