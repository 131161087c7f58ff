/** Regional spellings of one word. The first of each group is the canonical one. */
export const SPELLING_VARIANTS = [
  ['aluminium', 'aluminum'],
  ['armor', 'armour'],
  ['color', 'colour'],
  ['colors', 'colours'],
  ['grey', 'gray'],
  ['matt', 'matte'],
  ['ochre', 'ocher'],
];
