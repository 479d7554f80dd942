import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useServerInfo } from '../../queries/server-info';
import { serverUrl } from '../../services/api/server-url';
import { showToast } from '../../store/slices/overlays';

/** The address at which others can open a screen. */
export function usePublicLink(path: string): string {
  return (useServerInfo()?.publicUrl ?? serverUrl()) + path;
}

export async function copyLink(link: string): Promise<void> {
  const isCopied = await setStringAsync(link).catch(() => false);
  showToast(
    isCopied
      ? { message: t('share.copied'), tone: 'success' }
      : { message: t('share.failed'), tone: 'error' },
  );
}
