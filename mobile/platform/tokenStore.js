import * as SecureStore from 'expo-secure-store';

const KEY = 'session.token';

export const loadToken = () => SecureStore.getItemAsync(KEY);
export const saveToken = (token) => SecureStore.setItemAsync(KEY, token);
export const forgetToken = () => SecureStore.deleteItemAsync(KEY);
