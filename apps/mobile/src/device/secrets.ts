// The session token's home: the iOS keychain or the Android keystore.
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const secrets = {
  read: (key: string): Promise<string | null> => getItemAsync(key),
  write: (key: string, value: string): Promise<void> => setItemAsync(key, value),
  remove: (key: string): Promise<void> => deleteItemAsync(key),
};
