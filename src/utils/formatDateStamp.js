/** Returns the local calendar day of `date` as YYYY-MM-DD, for use in a file name. */
export function formatDateStamp(date) {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}
