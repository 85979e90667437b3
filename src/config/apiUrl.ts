/** Returns the release's API address without a trailing slash. Tokens and members' data never travel in clear. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl || !/^https:\/\/[^\s/]/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is "${apiUrl ?? ''}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}
