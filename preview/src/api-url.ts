/** The dev server. `npm run dev` and the Playwright configuration set the variable. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:4000';
