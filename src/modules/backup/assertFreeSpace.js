import { AppError } from '../../utils/AppError';

const MEGABYTE = 1024 ** 2;
const RESERVE_BYTES = 10 * MEGABYTE;

/** Rejects with AppError 'notEnoughSpace', whose `details.megabytes` is the amount to free. */
export async function assertFreeSpace(files, byteCount) {
  const missingByteCount = byteCount + RESERVE_BYTES - (await files.getFreeSpace());
  if (missingByteCount > 0) {
    throw new AppError('notEnoughSpace', `Free space is ${missingByteCount} bytes too low`, {
      details: { megabytes: Math.ceil(missingByteCount / MEGABYTE) },
    });
  }
}
