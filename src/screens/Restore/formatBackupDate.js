export function formatBackupDate(timestamp, language) {
  return new Date(timestamp).toLocaleDateString(language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });
}
