import { useTranslation } from 'react-i18next';
import { ColorStrip } from './ColorStrip';
import { RADII } from './theme/scales';

const SAMPLE_WEIGHT = 0.65;

/** Shows `paint` (`{hex, finish, name}`). `sampleHex` becomes the left part, touching the paint. */
export function Swatch({ paint, sampleHex, sampleFinish, size = 48, width = size }) {
  const { t } = useTranslation();
  return (
    <ColorStrip
      label={t('common.swatch', { name: paint.name ?? paint.hex })}
      paints={
        sampleHex
          ? [{ hex: sampleHex, finish: sampleFinish, weight: SAMPLE_WEIGHT }, paint]
          : [paint]
      }
      height={size}
      borderRadius={Math.min(RADII.swatch, size / 4)}
      style={{ width }}
    />
  );
}
