import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useStoreState } from '../../modules/app/useStores';
import { groupEntries } from '../../modules/projects/paletteGroups';
import { getProject } from '../../modules/projects/projectSelectors';
import { joinDetails } from '../../utils/joinDetails';
import { DeletedProject } from '../shared/projects/DeletedProject';
import { useProjectSummary } from '../shared/projects/useProjectSummary';
import { DetailLayout } from './DetailLayout';
import { NotesTab } from './NotesTab';
import { PaletteTab } from './PaletteTab';
import { PhotosTab } from './PhotosTab';

const TABS = ['photos', 'palette', 'notes'];

export function ProjectDetailScreen({ route }) {
  const project = useStoreState('projects', state => getProject(state, route.params.projectId));
  return project ? <ProjectDetail key={project.id} project={project} /> : <DeletedProject />;
}

function ProjectDetail({ project }) {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef();
  const [tab, setTab] = useState('palette');
  const summary = useProjectSummary(project);
  const { photos, entries, unownedPaints } = summary;
  const groups = useMemo(() => groupEntries(entries), [entries]);
  const details = joinDetails(
    project.status === 'archived' && t('projects.status.archived'),
    summary.categoryName ?? t('projects.noCategory'),
    summary.paintCount > 0 && t('projects.summary.paintCount', { count: summary.paintCount }),
    unownedPaints.length > 0 && t('projects.summary.toBuy', { count: unownedPaints.length }),
  );

  return (
    <DetailLayout project={project} photos={photos} groups={groups} scrollRef={scrollRef}>
      <View>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.name}>
          {project.name}
        </Text>
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </View>
      <SegmentedControl
        label={t('projects.detail.tabs')}
        options={TABS.map(value => ({ value, label: t(`projects.detail.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'photos' && <PhotosTab projectId={project.id} photos={photos} />}
      {tab === 'palette' && (
        <PaletteTab
          projectId={project.id}
          groups={groups}
          photos={photos}
          unownedPaints={unownedPaints}
          scrollRef={scrollRef}
        />
      )}
      {tab === 'notes' && <NotesTab project={project} />}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({ name: { fontSize: 26, lineHeight: 32 } });
