import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/scales';
import { useCatalog } from '../../modules/app/useCatalog';
import { usePaintMatcher } from '../../modules/app/usePaintMatcher';
import { useStoreState } from '../../modules/app/useStores';
import { getOwnedPaintIds } from '../../modules/inventory/inventorySelectors';
import { resolveEntryColor } from '../../modules/projects/palettePaints';
import { findSwapCandidates } from '../../modules/projects/swapEntryPaint';
import { usePaintSelection } from '../shared/paintSearch/usePaintSelection';
import { MatchRow } from '../shared/results/MatchRow';

/** The content of the sheet that offers other paints for a palette entry. */
export function SwapCandidates({ entry, onSelect }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const matcher = usePaintMatcher();
  const selectPaint = usePaintSelection();
  const favouriteBrandIds = useStoreState('settings', state => state.favouriteBrandIds);
  const ownedPaintIds = useStoreState('inventory', getOwnedPaintIds);
  const [scope, setScope] = useState('favourites');
  const color = resolveEntryColor(catalog, entry);
  const filters = {
    favourites: { brandIds: favouriteBrandIds, includeCustom: true },
    ...(!entry.mixture && { sameBrand: { brandIds: [color.brandId] } }),
    owned: { paintIds: ownedPaintIds },
    all: {},
  };
  const matches = findSwapCandidates(entry, { catalog, matcher, filter: filters[scope] });
  const targetColor = entry.sample ?? color;

  async function searchPaint() {
    const paint = await selectPaint({ title: t('projects.swap.search') });
    if (paint) onSelect(paint);
  }

  return (
    <>
      <ChipRow>
        {Object.keys(filters).map(key => (
          <Chip
            key={key}
            role="radio"
            label={t(`projects.swap.scopes.${key}`)}
            isSelected={key === scope}
            onPress={() => setScope(key)}
          />
        ))}
      </ChipRow>
      <ScrollView contentContainerStyle={styles.list}>
        {matches.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={t('projects.swap.emptyTitle')}
            message={t('projects.swap.emptyMessage')}
          />
        )}
        {matches.map(({ paint, deltaE }) => (
          <MatchRow
            key={paint.id}
            paint={paint}
            deltaE={deltaE}
            color={targetColor}
            onPress={() => onSelect(paint)}
          />
        ))}
        {matches.length > 0 && (
          <Text variant="caption" color="textMuted" style={styles.inset}>
            {t(entry.sample ? 'projects.swap.sampleHint' : 'projects.swap.paintHint')}
          </Text>
        )}
      </ScrollView>
      <Button
        label={t('projects.swap.search')}
        icon={Search}
        variant="secondary"
        onPress={searchPaint}
        style={styles.inset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
  inset: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm },
});
