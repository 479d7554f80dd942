const KEY = 'tokens';

export async function readVault(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeVault(value: string): Promise<void> {
  localStorage.setItem(KEY, value);
}

export async function clearVault(): Promise<void> {
  localStorage.removeItem(KEY);
}

/** Tabs share the vault, and a sign-out in one must not leave the account open in another. */
export function onVaultClearedElsewhere(listener: () => void): void {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key === KEY && newValue === null) listener();
  });
}
