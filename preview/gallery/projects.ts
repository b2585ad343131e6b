/** Each Playwright project runs each scene once. The last two run main scenes only. */
export const STANDARD_PROJECT = 'standard';
export const FRENCH_PROJECT = 'French';
export const LONG_NAMES_PROJECT = 'long names';
export const MAIN_TAG = '@main';
