import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { useStoreState } from '../../modules/app/useStores';
import { filterProjects } from '../../modules/projects/projectSelectors';
import { NoActiveProjects } from '../shared/projects/NoActiveProjects';
import { ProjectCard } from '../shared/projects/ProjectCard';
import { useProjectColumnCount } from '../shared/projects/useProjectColumnCount';

const MAX_PROJECT_COUNT = 5;

export function ActiveProjects() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cellWidth = `${Math.floor(1000 / useProjectColumnCount()) / 10}%`;
  const allProjects = useStoreState('projects', state => state.projects);
  const projects = filterProjects(allProjects, { status: 'active' }).slice(0, MAX_PROJECT_COUNT);
  if (projects.length === 0) {
    return (
      <Card>
        <NoActiveProjects isWholeScreen={false} />
      </Card>
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.title}>
          {t('projects.dashboard.activeProjects')}
        </Text>
        <Button
          label={t('projects.dashboard.seeAll')}
          variant="plain"
          onPress={() => navigation.navigate('Projects')}
          style={styles.link}
        />
      </View>
      <View style={styles.cards}>
        {projects.map(project => (
          <View key={project.id} style={[styles.cell, { width: cellWidth }]}>
            <ProjectCard project={project} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  link: { marginRight: -SPACING.md },
  cards: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
});
