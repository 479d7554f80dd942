import type { Party } from '@nightlife/contract/schemas/party';
import { useTranslation } from 'react-i18next';
import { useCancelParty, useHosting } from '../../queries/parties';
import { confirm, showError, type MenuAction } from '../../store/slices/overlays';
import { useSession } from '../../store/slices/session';
import { copyLink, usePublicLink } from '../share/links';

/** The rarer things to do with a party: pass it on, report it, cancel it or stop hosting it. */
export function usePartyOptions(
  partyId: string,
  party: Party | undefined,
  onReport: () => void,
): MenuAction[] {
  const { t } = useTranslation();
  const viewerId = useSession((session) => session.userId);
  const cancel = useCancelParty(partyId);
  const hosting = useHosting(partyId);
  const link = usePublicLink(`/parties/${partyId}`);
  const sharing: MenuAction[] =
    party?.status === 'published'
      ? [{ label: t('share.copyLink'), icon: 'link-outline', onPress: () => copyLink(link) }]
      : [];

  if (!party?.myRole)
    return [...sharing, { label: t('parties.report'), icon: 'flag-outline', onPress: onReport }];
  if (party.status === 'cancelled' || party.status === 'ended') return [];

  const action = party.createdBy === viewerId ? 'cancel' : 'stepDown';
  const label = t(`parties.host.${action}`);
  async function act(): Promise<void> {
    const confirmed = await confirm({
      title: t(`parties.host.${action}Title`),
      message: t(`parties.host.${action}Message`),
      confirmLabel: label,
      cancelLabel: t('parties.host.keep'),
      destructive: true,
    });
    if (!confirmed) return;
    await (action === 'cancel' ? cancel.mutateAsync() : hosting.mutateAsync(false)).catch(
      showError,
    );
  }
  return [...sharing, { label, icon: 'close-circle-outline', destructive: true, onPress: act }];
}
