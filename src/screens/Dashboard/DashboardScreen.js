import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../components/theme/scales';
import { useIsTablet } from '../../components/theme/useIsTablet';
import { TitleHeader } from '../../components/TitleHeader';
import { useStoreState } from '../../modules/app/useStores';
import { ComingSoon } from '../shared/projects/ComingSoon';
import { ActiveProjects } from './ActiveProjects';
import { AnalyseCard } from './AnalyseCard';
import { CountTiles } from './CountTiles';

export function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const projectsEnabled = useStoreState('settings', state => state.projectsEnabled);
  const title = t('projects.dashboard.title');
  if (!projectsEnabled) {
    return <ComingSoon title={title} message={t('projects.comingSoon.dashboard')} />;
  }

  return (
    <Screen
      isWide
      header={
        <TitleHeader title={title}>
          <IconButton
            label={t('projects.dashboard.searchPaints')}
            icon={Search}
            onPress={() => navigation.navigate('PaintSearch')}
          />
        </TitleHeader>
      }
    >
      <View style={styles.sections}>
        <View style={[styles.sections, isTablet && styles.columns]}>
          <AnalyseCard style={isTablet && styles.wideColumn} />
          <CountTiles style={isTablet && styles.narrowColumn} />
        </View>
        <ActiveProjects />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.md },
  columns: { minHeight: 276, flexDirection: 'row' },
  wideColumn: { flex: 2 },
  narrowColumn: { flex: 1, flexDirection: 'column', flexWrap: 'nowrap' },
});
