const VOLUME_SUFFIX = /(,| [-–])? \(?\d+ ?ml\)?$/i;

// The source title-cases some makers' upper-case names, acronyms included.
const ACRONYM = /\b(Amt|Fs|Idf|Ija|Ijn|Raf|Ss|Us|Usaf|Usmc|Wwii?)(?=\b|\d)/g;

export function hasVolumeSuffix(name) {
  return VOLUME_SUFFIX.test(name);
}

/** A color is named without its bottle size. Other products keep it, to tell the sizes apart. */
export function formatName({ name, role }) {
  const displayName = role === 'colour' ? name.replace(VOLUME_SUFFIX, '') : name;
  return displayName.replace(ACRONYM, acronym => acronym.toUpperCase());
}
