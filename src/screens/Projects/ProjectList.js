import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../components/theme/scales';
import { useStoreState } from '../../modules/app/useStores';
import { PROJECT_STATUSES } from '../../modules/projects/project';
import { filterProjects } from '../../modules/projects/projectSelectors';
import { ProjectCard } from '../shared/projects/ProjectCard';
import { useCategories } from '../shared/projects/useCategories';
import { useProjectColumnCount } from '../shared/projects/useProjectColumnCount';
import { NoMatchingProjects } from './NoMatchingProjects';

const CELL_PADDING = SPACING.md / 2;

export function ProjectList() {
  const { t } = useTranslation();
  const columnCount = useProjectColumnCount();
  const allProjects = useStoreState('projects', state => state.projects);
  const categories = useCategories();
  const [status, setStatus] = useState('active');
  const [selectedCategoryId, setCategoryId] = useState(null);

  const usedCategories = categories.filter(category =>
    allProjects.some(project => project.categoryId === category.id),
  );
  // The selected category may since have been deleted or lost its last project.
  const categoryId = usedCategories.find(({ id }) => id === selectedCategoryId)?.id ?? null;
  const projects = filterProjects(allProjects, { status, categoryId });

  return (
    <>
      <SegmentedControl
        label={t('projects.form.status')}
        options={PROJECT_STATUSES.map(value => ({
          value,
          label: t(`projects.list.status.${value}`),
        }))}
        value={status}
        onChange={setStatus}
        style={styles.status}
      />
      {usedCategories.length > 0 && (
        <ChipRow>
          {[{ id: null, name: t('projects.list.allCategories') }, ...usedCategories].map(
            category => (
              <Chip
                key={category.id}
                role="radio"
                label={category.name}
                isSelected={category.id === categoryId}
                onPress={() => setCategoryId(category.id)}
              />
            ),
          )}
        </ChipRow>
      )}
      {projects.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <NoMatchingProjects
            status={status}
            categoryId={categoryId}
            onClearCategory={() => setCategoryId(null)}
          />
        </ScrollView>
      ) : (
        <FlashList
          key={`${status}:${categoryId}`}
          data={projects}
          numColumns={columnCount}
          keyExtractor={project => project.id}
          // A new or updated project moves to the top, where it must be visible.
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <ProjectCard project={item} />
            </View>
          )}
          contentContainerStyle={styles.list}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { maxWidth: 420, marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  empty: { flexGrow: 1, padding: SPACING.lg },
  list: { paddingHorizontal: SPACING.lg - CELL_PADDING, paddingBottom: SPACING.md },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
