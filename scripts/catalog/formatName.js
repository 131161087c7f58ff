const VOLUME_SUFFIX = /(,| [-–])? \(?\d+ ?ml\)?$/i;

// AK's first Figures line has the position in a color chart appended, as in "White -1-".
const CHART_NUMBER_SUFFIX = / -\d+-$/;

// The source title-cases some makers' upper-case names, acronyms included.
const ACRONYM = /\b(Amt|Fs|Idf|Ija|Ijn|Raf|Ral|Ss|Us|Usaf|Usmc|Wwii?)(?=\b|\d)/g;

export function hasVolumeSuffix(name) {
  return VOLUME_SUFFIX.test(name);
}

/** A color is named without its bottle size. Other products keep it, to tell the sizes apart. */
export function formatName({ name, role }) {
  const displayName = role === 'colour' ? name.replace(VOLUME_SUFFIX, '') : name;
  return displayName
    .replace(CHART_NUMBER_SUFFIX, '')
    .replace(ACRONYM, acronym => acronym.toUpperCase());
}
