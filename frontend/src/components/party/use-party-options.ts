import type { Party } from '@nightlife/contract/schemas/party';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useState } from 'react';
import { cancelParty, deleteDraft, duplicateParty, useHosting } from '../../queries/parties';
import type { StackNavigation } from '../../routes';
import { statusAt } from '../../services/party/party-times';
import { confirm, showError, showToast, type MenuAction } from '../../store/slices/overlays';
import { useSession } from '../../store/slices/session';
import { useNow } from '../ui/use-now';
import { describeRefunds } from './describe-refunds';

/** Asks first. `detail` adds a sentence to the question. */
function finalAction(
  kind: 'cancel' | 'stepDown' | 'deleteDraft',
  act: () => Promise<unknown>,
  detail?: () => Promise<string>,
): MenuAction {
  const label = t(`parties.host.${kind}`);
  async function askAndAct(): Promise<void> {
    const isSure = await confirm({
      title: t(`parties.host.${kind}Title`),
      message: [await detail?.(), t(`parties.host.${kind}Message`)].filter(Boolean).join(' '),
      confirmLabel: label,
      cancelLabel: t('parties.host.keep'),
      destructive: true,
    });
    if (isSure) await act();
  }
  const icon = kind === 'deleteDraft' ? 'trash-outline' : 'close-circle-outline';
  return { label, icon, destructive: true, onPress: () => askAndAct().catch(showError) };
}

/** The rarer things to do with a party: report, duplicate, cancel or delete it, or stop hosting. */
export function usePartyOptions(party: Party, onReport: () => void): MenuAction[] {
  const navigation = useNavigation<StackNavigation>();
  const isCreator = useSession(({ userId }) => userId === party.createdBy);
  const hosting = useHosting(party.id);
  const status = statusAt(party, useNow());
  // Kept until a copy is made, so that trying again after a lost reply makes no second one.
  const [copyId, setCopyId] = useState(randomUUID);
  if (!party.myRole)
    return [{ label: t('parties.report'), icon: 'flag-outline', onPress: onReport }];

  async function duplicate(): Promise<void> {
    const copy = await duplicateParty(party.id, copyId);
    setCopyId(randomUUID());
    showToast({ message: t('parties.host.duplicated'), tone: 'success' });
    navigation.push('Party', { partyId: copy.id });
  }

  function ending(): MenuAction {
    if (!isCreator) return finalAction('stepDown', () => hosting.mutateAsync(false));
    if (status === 'draft') {
      return finalAction('deleteDraft', () => deleteDraft(party).then(() => navigation.goBack()));
    }
    const refunds = async (): Promise<string> =>
      (await describeRefunds(party.id)) || t('parties.host.noRefunds');
    return finalAction('cancel', () => cancelParty(party.id), refunds);
  }

  const copying: MenuAction = {
    label: t('parties.host.duplicate'),
    icon: 'copy-outline',
    onPress: () => duplicate().catch(showError),
  };
  return status === 'draft' || status === 'published' ? [copying, ending()] : [copying];
}
