/** Without a configured address, the API is the server that served the page. */
export function getApiUrl() {
  return (process.env.EXPO_PUBLIC_API_URL || window.location.origin).replace(/\/$/, '');
}

export function getAppUrl() {
  return `${window.location.origin}/`;
}
