/** Playwright copies each named group, in upper case, into the environment of later processes. */
export const API_READY_PATTERN = /API listening on (?<expo_public_api_url>http:\S+)/;
export const METRO_READY_PATTERN = /Waiting on (?<preview_url>http:\S+)/;
