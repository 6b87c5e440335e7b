import * as Linking from 'expo-linking';

export function getApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  return apiUrl.replace(/\/$/, '');
}

/** The prefix of this app's deep links: "parcelwren://" in a store build. */
export function getAppUrl() {
  // Expo Go inserts its "/--/" separator only before a non-empty path.
  return Linking.createURL('path').replace(/path$/, '');
}
