import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckRow } from '../../components/CheckRow';
import { EmptyState } from '../../components/EmptyState';
import { NavigationHeader } from '../../components/NavigationHeader';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { useCatalog } from '../../modules/app/useCatalog';
import { searchBrands } from '../../modules/catalog/searchBrands';
import { useSetting } from '../shared/useSetting';

export function FavouriteBrandsScreen() {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [favouriteBrandIds, setFavouriteBrandIds] = useSetting('favouriteBrandIds');
  // Sorting by the initial favourites keeps a row under the finger that toggles it.
  const [initialBrandIds] = useState(favouriteBrandIds);
  const [query, setQuery] = useState('');
  const paintCounts = useMemo(() => countBy(catalog.getAllPaints(), 'brandId'), [catalog]);
  const brands = sortBy(
    searchBrands(catalog.getBrands(), query),
    brand => !initialBrandIds.includes(brand.id),
  );

  const header = (
    <>
      <NavigationHeader title={t('settings.favouriteBrands.title')} />
      <SearchField
        placeholder={t('settings.favouriteBrands.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
    </>
  );

  if (brands.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={SearchX}
          title={t('settings.favouriteBrands.noResults')}
          message={t('settings.favouriteBrands.noResultsHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Text variant="caption" color="textMuted" style={styles.explanation}>
        {t('settings.favouriteBrands.explanation')}
      </Text>
      <Section>
        {brands.map(brand => (
          <CheckRow
            key={brand.id}
            label={brand.name}
            description={t('settings.productCount', { count: paintCounts[brand.id] ?? 0 })}
            isChecked={favouriteBrandIds.includes(brand.id)}
            onPress={() => setFavouriteBrandIds(xor(favouriteBrandIds, [brand.id]))}
          />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  explanation: { paddingHorizontal: SPACING.lg },
});
