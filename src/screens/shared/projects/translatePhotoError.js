const PHOTO_ERROR_CODES = ['photoLimitReached', 'storageFull'];

/** Returns the message for an error from saving or copying a project photo. */
export function translatePhotoError(t, error) {
  return PHOTO_ERROR_CODES.includes(error.code)
    ? t(`projects.errors.${error.code}`, error.details)
    : t('projects.errors.photoSaveFailed');
}
