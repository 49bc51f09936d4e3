import * as SecureStore from 'expo-secure-store';

const KEY = 'token';

export const readToken = (): string | null => SecureStore.getItem(KEY) || null;

export const keepToken = (token: string | null): Promise<void> =>
  token ? SecureStore.setItemAsync(KEY, token) : SecureStore.deleteItemAsync(KEY);

export const cookiePolicy: RequestCredentials = 'omit';
