// Browsers have no keychain. The site's content security policy keeps foreign scripts from this.
export const readSecret = async (key) => localStorage.getItem(key);

export const writeSecret = async (key, value) => localStorage.setItem(key, value);

export const deleteSecret = async (key) => localStorage.removeItem(key);

/** Calls back when another tab changes the secret. */
export function watchSecret(key, onChange) {
  const handleStorage = (event) => event.key === key && onChange();
  window.addEventListener("storage", handleStorage);
  return () => window.removeEventListener("storage", handleStorage);
}
