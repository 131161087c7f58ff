import { useNavigation } from '@react-navigation/native';
import upperFirst from 'lodash/upperFirst';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { RADII, SPACING } from '../../../components/theme/scales';
import { useIsTablet } from '../../../components/theme/useIsTablet';
import { Touchable } from '../../../components/Touchable';
import { joinDetails } from '../../../utils/joinDetails';
import { PaletteStrip } from './PaletteStrip';
import { PhotoImage } from './PhotoImage';
import { useProjectSummary } from './useProjectSummary';

function describeProgress(t, { paintCount, unownedPaints }) {
  if (paintCount === 0) return t('projects.summary.noPaints');
  if (unownedPaints.length === 0) return t('projects.summary.ready');
  return t('projects.summary.paintsToBuy', { count: unownedPaints.length });
}

/**
 * A project's photo, name, category, paints to buy and colors. A tablet shows the photo as a cover,
 * or the colors if there is no photo.
 */
export const ProjectCard = memo(function ProjectCard({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const summary = useProjectSummary(project);
  const [photo] = summary.photos;
  const details = upperFirst(joinDetails(summary.categoryName, describeProgress(t, summary)));

  return (
    <Card style={styles.fill}>
      <Touchable
        feedback="highlight"
        aria-label={`${project.name}, ${details}`}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
        style={styles.fill}
      >
        {isTablet && (
          <PhotoImage photo={photo} style={styles.cover}>
            {!photo && <PaletteStrip entries={summary.entries} style={StyleSheet.absoluteFill} />}
          </PhotoImage>
        )}
        <View style={[styles.row, styles.fill]}>
          {!isTablet && <PhotoImage photo={photo} isCompact style={styles.thumbnail} />}
          <View style={styles.labels}>
            <Text variant="heading" numberOfLines={2}>
              {project.name}
            </Text>
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </View>
        {(!isTablet || photo) && <PaletteStrip entries={summary.entries} height={24} />}
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  fill: { flexGrow: 1 },
  cover: { width: '100%', aspectRatio: 5 / 4 },
  thumbnail: { width: 56, height: 56, borderRadius: RADII.swatch },
  labels: { flex: 1 },
});
