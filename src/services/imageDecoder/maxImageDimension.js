/** The longest side of a decoded image, in pixels. */
export const MAX_IMAGE_DIMENSION = 2048;
