/** The preview's own localStorage keys. */
export const CLOCK_OFFSET_KEY = 'dev/clockOffsetMs';
export const FONT_SCALE_KEY = 'dev/fontScale';
export const PHOTO_KEY_PREFIX = 'dev/photos/';
