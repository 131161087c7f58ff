import appLicenses from '../../../assets/licenses/appLicenses.json';
import catalogLicenses from '../../../assets/licenses/catalogLicenses.json';
import nativeLicenses from '../../../assets/licenses/nativeLicenses.json';

/** Notices are `{name, licenseName, url, text}`; `url` and `text` can be absent. */
export const LICENSE_NOTICES = {
  catalog: catalogLicenses.map(notice => ({ ...notice, licenseName: 'MIT' })),
  ...appLicenses,
  // Linked by Gradle and CocoaPods, so package-lock.json does not list them.
  nativeLibraries: nativeLicenses,
};

/** Splits a licence file into paragraphs, and joins the lines that its author wrapped by hand. */
export function splitLicenseParagraphs(text) {
  return text
    .split(/\n\s*\n/)
    .map(paragraph =>
      paragraph
        .replace(/^\s*[-=]{4,}\s*$/gm, '')
        .replace(/\s*\n\s*(?!\s|Copyright|[-*] |\d[.)] )/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}
