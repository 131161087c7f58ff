import truncate from 'lodash/truncate';
import { getRowLabel } from '../../modules/importExport/paintRow';
import { joinDetails } from '../../utils/joinDetails';

const MAX_TEXT_LENGTH = 100;

/** Returns `{name, details}`: a row as the list wrote it. */
export function describeRow(row) {
  const { brand, line, name, sku } = row;
  return {
    name: truncate(getRowLabel(row), { length: MAX_TEXT_LENGTH }),
    details: truncate(joinDetails(brand, line, name && sku), { length: MAX_TEXT_LENGTH }),
  };
}
