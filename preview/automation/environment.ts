/** The base configuration sets both variables when it starts the servers. */
export function getServerUrl(variableName: 'EXPO_PUBLIC_API_URL' | 'PREVIEW_URL'): string {
  const url = process.env[variableName];
  if (!url) throw new Error(`${variableName} must be set to the address of the running server`);
  return url;
}
