import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Star from 'lucide-react-native/icons/star';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import Tags from 'lucide-react-native/icons/tags';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { useSetting } from '../shared/useSetting';
import { ChoiceRow } from './ChoiceRow';

const MATCH_LIMITS = [5, 10, 20, 30, 50];
const LOW_STOCK_THRESHOLDS = [0, 1, 2, 3, 5, 10];

export function PaintingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const brands = useCatalog().getBrands();
  const [favouriteBrandIds] = useSetting('favouriteBrandIds');
  const [projectsEnabled, setProjectsEnabled] = useSetting('projectsEnabled');
  const categoryCount = useStoreState('categories', state => state.categories.length);

  return (
    <Section
      title={t('settings.painting')}
      footnote={!projectsEnabled && t('settings.projectsHidden')}
    >
      <ListRow
        icon={Star}
        label={t('settings.favouriteBrands.title')}
        value={brands.filter(brand => favouriteBrandIds.includes(brand.id)).length}
        onPress={() => navigation.navigate('FavouriteBrands')}
      />
      <ChoiceRow
        icon={ListOrdered}
        label={t('settings.matchLimit')}
        settingName="matchLimit"
        values={MATCH_LIMITS}
      />
      <ChoiceRow
        icon={TrendingDown}
        label={t('settings.lowStock')}
        settingName="lowStockThreshold"
        values={LOW_STOCK_THRESHOLDS}
        formatValue={count => t('settings.lowStockThreshold', { count })}
      />
      <SwitchRow
        icon={SwatchBook}
        label={t('settings.projects')}
        isOn={projectsEnabled}
        onChange={setProjectsEnabled}
      />
      {projectsEnabled && (
        <ListRow
          icon={Tags}
          label={t('settings.categories')}
          value={categoryCount}
          onPress={() => navigation.navigate('Categories')}
        />
      )}
    </Section>
  );
}
