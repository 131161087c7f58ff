import mapValues from 'lodash/mapValues';
import { useStores } from '../../../modules/app/useStores';
import { countRecords } from '../../../modules/backup/countRecords';

/** Returns `countRecords` of the stored data, as of this render. */
export function useRecordCounts() {
  const { persistence } = useStores();
  return countRecords(mapValues(persistence.exportDocuments(), 'data'));
}
