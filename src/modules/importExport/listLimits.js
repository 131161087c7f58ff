import { AppError } from '../../utils/AppError';

const MAX_LIST_MEGABYTES = 10;
export const MAX_LIST_BYTES = MAX_LIST_MEGABYTES * 1024 * 1024;
export const MAX_LIST_ROW_COUNT = 20_000;

export function assertListSize(byteCount) {
  if (byteCount > MAX_LIST_BYTES) {
    throw new AppError('listTooLarge', `byteCount ${byteCount} exceeds ${MAX_LIST_BYTES}`, {
      details: { limit: MAX_LIST_MEGABYTES },
    });
  }
}

export function assertRowCount(rowCount) {
  if (rowCount > MAX_LIST_ROW_COUNT) {
    throw new AppError('listTooLong', `rowCount ${rowCount} exceeds ${MAX_LIST_ROW_COUNT}`, {
      details: { limit: MAX_LIST_ROW_COUNT },
    });
  }
}
