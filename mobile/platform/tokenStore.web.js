const KEY = 'session.token';

export const loadToken = async () => localStorage.getItem(KEY);
export const saveToken = async (token) => localStorage.setItem(KEY, token);
export const forgetToken = async () => localStorage.removeItem(KEY);
