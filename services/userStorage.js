import AsyncStorage from '@react-native-async-storage/async-storage';

/** Key-value storage scoped to one user. Android cannot read back a value above about 2 MB. */
export function createUserStorage(userId) {
  const prefix = `parcelwren/${userId}/`;
  let isCleared = false;

  return {
    getItem: (key) => AsyncStorage.getItem(`${prefix}${key}`),
    removeItem: (key) => AsyncStorage.removeItem(`${prefix}${key}`),
    async setItem(key, value) {
      // A throttled or in-flight write may arrive after sign-out.
      if (!isCleared) await AsyncStorage.setItem(`${prefix}${key}`, value);
    },
    async clear() {
      isCleared = true;
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
