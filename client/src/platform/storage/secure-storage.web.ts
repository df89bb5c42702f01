/** Any script on the page could read what a browser stores. */
export const secureStorage = null;
