/** Expo bundles a stylesheet for the browser, and as an empty module for a phone. */
declare module '*.css';
