import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
import { useServerInfo } from '../../queries/server-info';
import { serverUrl } from '../../services/api/server-url';
import { offerLink } from '../../services/sharing';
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

/** Opens the system's share sheet. Where there is none, as in most desktop browsers, it copies. */
export async function shareLink(link: string, title: string): Promise<void> {
  const wasOffered = await offerLink(link, title).catch(() => false);
  if (!wasOffered) await copyLink(link);
}
