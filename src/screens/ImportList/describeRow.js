import truncate from 'lodash/truncate';
import { joinDetails } from '../../utils/joinDetails';

const MAX_TEXT_LENGTH = 100;

/** Returns `{name, details}`: a row as the list wrote it. */
export function describeRow({ brand, line, name, sku }) {
  return {
    name: truncate(name || sku, { length: MAX_TEXT_LENGTH }),
    details: truncate(joinDetails(brand, line, name && sku), { length: MAX_TEXT_LENGTH }),
  };
}
