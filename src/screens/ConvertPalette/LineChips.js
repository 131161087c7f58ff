import xor from 'lodash/xor';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useCatalog } from '../../modules/app/useCatalog';
import { getBrandLines } from '../../modules/projects/brandLines';
import { ChipField } from '../shared/projects/ChipField';

/** Chooses the `lines` of a brand to prefer. None selected means its core lines. */
export function LineChips({ brandId, lines, onChange }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const brandLines = useMemo(() => getBrandLines(catalog, brandId), [catalog, brandId]);
  if (brandLines.length < 2) return null;
  return (
    <ChipField label={t('projects.convert.preferredLines')} role="group">
      <Chip
        label={t('projects.convert.mainLines')}
        isSelected={lines.length === 0}
        onPress={() => onChange([])}
      />
      {brandLines.map(line => (
        <Chip
          key={line}
          label={line}
          isSelected={lines.includes(line)}
          onPress={() => onChange(xor(lines, [line]))}
        />
      ))}
    </ChipField>
  );
}
