/** Source line names that differ from the name on the pot, per brand. */
const LINE_NAMES = {
  'army-painter': { 'Speedpaint Set': 'Speedpaint', 'Speedpaint Set 2.0': 'Speedpaint 2.0' },
  citadel: {
    'Foundation (discontinued)': 'Classic & Foundation',
    'Foundation Primer (discontinued)': 'Classic Primer',
    'Foundation Wash (discontinued)': 'Classic Wash',
  },
  'monument-pro-acryl': {
    'Monument Pro Acrylic Paints': 'Standard',
    'Monument Pro Acrylic Primer': 'Primer',
    'Monument Pro Acrylic Wash': 'Wash',
    'Monument Pro Signature Series': 'Signature Series',
  },
  p3: {
    'Privateer Press Formula P3': 'Formula P3',
    'Privateer Press Formula P3 Wash': 'Formula P3 Wash',
  },
  // The Mini jars hold the same paint under the same code.
  tamiya: { 'Acrylics Mini Flat': 'Acrylics Flat', 'Acrylics Mini Gloss': 'Acrylics Gloss' },
  vallejo: { 'Arte Deco Colores Fluoresecents': 'Arte Deco Fluorescent' },
};

const LINE_VOLUME = / \(\d+ ml\)/;

// Each True Metallic Metal name exists in four variants, in blocks of 20 codes from 77.101.
const TRUE_METALLIC_VARIANTS = ['Light', 'Base', 'Shade', 'Airbrush'];

function getTrueMetallicVariant(productCode) {
  const codeIndex = Number(productCode.replace('.', '')) - 77101;
  return TRUE_METALLIC_VARIANTS[Math.floor(codeIndex / 20)];
}

/** Returns the line name as printed on the pot, without the brand name or a volume. */
export function formatLine({ productCode, details }, brand) {
  if (details.set === 'True Metallic Metal') {
    return `${details.set} ${getTrueMetallicVariant(productCode)}`;
  }
  const line = LINE_NAMES[brand.id]?.[details.set] ?? details.set.replace(LINE_VOLUME, '');
  return line.startsWith(`${brand.name} `) ? line.slice(brand.name.length + 1) : line;
}
