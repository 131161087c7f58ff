import sortBy from 'lodash/sortBy';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useOverlays } from '../../components/overlays/useOverlays';
import { normalizeText } from '../../utils/text/normalizeText';

/** Selects one brand: a favourite by its chip, and any other from a sheet. */
export function BrandChips({ brands, favouriteBrands, selectedBrand, onSelect }) {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const chipBrands = favouriteBrands.includes(selectedBrand)
    ? favouriteBrands
    : [selectedBrand, ...favouriteBrands];

  function showAllBrands() {
    showActionSheet({
      title: t('inventory.addPaint.chooseBrand'),
      actions: sortBy(brands, brand => normalizeText(brand.name)).map(brand => ({
        label: brand.name,
        isSelected: brand === selectedBrand,
        onPress: () => onSelect(brand.id),
      })),
    });
  }

  return (
    <ChipRow>
      <Chip label={t('inventory.addPaint.brands')} icon={ChevronDown} onPress={showAllBrands} />
      {chipBrands.map(brand => (
        <Chip
          key={brand.id}
          role="radio"
          label={brand.name}
          isSelected={brand === selectedBrand}
          onPress={() => onSelect(brand.id)}
        />
      ))}
    </ChipRow>
  );
}
