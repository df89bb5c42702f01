/** The server serves the web app, and the sign-in cookie works on that origin alone. */
export const serverUrl: string = window.location.origin;
