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
