// Browsers have no keychain. The page's content security policy guards this.
const KEY = 'kitegear.secret';

export const readSecret = async () => localStorage.getItem(KEY);

export const writeSecret = async text => localStorage.setItem(KEY, text);

export const clearSecret = async () => localStorage.removeItem(KEY);
