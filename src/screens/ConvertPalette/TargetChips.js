import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useOverlays } from '../../components/overlays/useOverlays';
import { useCatalog } from '../../modules/app/useCatalog';
import { useStoreState } from '../../modules/app/useStores';
import { ChipField } from '../shared/projects/ChipField';

/** Chooses a `brand` to convert to, or null for the paints that the painter owns. */
export function TargetChips({ brand, onSelect }) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const brands = useCatalog().getBrands();
  const favouriteBrandIds = useStoreState('settings', state => state.favouriteBrandIds);
  const visibleBrands = brands.filter(
    ({ id }) => favouriteBrandIds.includes(id) || id === brand?.id,
  );

  function showAllBrands() {
    showActionSheet({
      title: t('projects.convert.chooseBrand'),
      actions: brands.map(option => ({
        label: option.name,
        isSelected: option.id === brand?.id,
        onPress: () => onSelect(option),
      })),
    });
  }

  return (
    <ChipField label={t('projects.convert.target')}>
      <Chip
        role="radio"
        label={t('projects.convert.owned')}
        isSelected={brand === null}
        onPress={() => onSelect(null)}
      />
      {visibleBrands.map(option => (
        <Chip
          key={option.id}
          role="radio"
          label={option.name}
          isSelected={option.id === brand?.id}
          onPress={() => onSelect(option)}
        />
      ))}
      <Chip label={t('projects.convert.moreBrands')} onPress={showAllBrands} />
    </ChipField>
  );
}
