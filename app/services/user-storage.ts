import AsyncStorage from '@react-native-async-storage/async-storage';

/** Removes every key of the form `<kind>:<userId>[:<name>]`, such as drafts and queued answers. */
export async function clearUserStorage(userId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.removeMany(keys.filter(key => key.split(':')[1] === userId));
}
