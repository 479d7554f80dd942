import type { Party, PartyInput } from '@nightlife/contract/schemas/party';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { useRef, useState } from 'react';
import { fetchParty, saveParty } from '../../queries/parties';
import { hasStatus } from '../../services/api/api-error';
import { uploadPhoto } from '../../services/api/media';
import { request } from '../../services/api/request';
import { confirm } from '../../store/slices/overlays';
import { mergeEdits, type Conflict } from './merge-edits';
import {
  partyInputOf,
  partySchema,
  partyValuesOf,
  type PartyValues,
  type ValidPartyValues,
} from './party-form';

type Status = PartyInput['status'];
type Save = (
  typed: PartyValues,
  status: Status,
  show: (merged: PartyValues) => void,
) => Promise<Party>;

/** Enough of a long description to recognise it. */
const MAX_QUOTED = 120;

async function timeZoneOf({ id, timeZone }: ValidPartyValues['venue']): Promise<string> {
  return timeZone ?? (await request('GET /venues/:id', { params: { id } })).timeZone;
}

function confirmOverwrite(conflicts: Conflict[]): Promise<boolean> {
  const lines = conflicts.map(({ label, theirs }) => {
    const letters = [...theirs];
    const value =
      letters.length > MAX_QUOTED ? `${letters.slice(0, MAX_QUOTED).join('')}…` : theirs;
    return t('partyEditor.conflict.line', {
      label,
      value: value || t('partyEditor.conflict.removed'),
    });
  });
  return confirm({
    title: t('partyEditor.conflict.title'),
    message: [t('partyEditor.conflict.message'), ...lines].join('\n'),
    confirmLabel: t('partyEditor.conflict.keepMine'),
    cancelLabel: t('partyEditor.conflict.review'),
  });
}

/**
 * Creates or changes a party. Trying again after a lost reply neither doubles it nor drops edits.
 * What another host saved meanwhile is merged in, and `show` puts that in the form.
 */
export function useSaveParty(opened: Party | undefined, setsHosts: boolean): Save {
  const [clientId] = useState(randomUUID);
  const mayExist = useRef(false);
  /** The saved party that the form's values build on. */
  const base = useRef(opened);

  async function send(values: ValidPartyValues, status: Status): Promise<Party> {
    const saved = base.current;
    const { flyer, myRole, coHosts } = values;
    const flyerKey = flyer.uri ? await uploadPhoto(flyer.uri) : flyer.key;
    const body = {
      ...partyInputOf(values, await timeZoneOf(values.venue), saved),
      ...(setsHosts && { myRole, coHosts }),
      // A flyer that is hidden for review is not in the form, and must not be removed by that.
      ...(flyerKey !== saved?.flyerKey && { flyerKey }),
      version: saved?.version,
      clientId,
      status,
    };
    const party = await saveParty(body, saved?.id);
    // A repeated creation answers with the party as it was first sent.
    return mayExist.current && !saved ? saveParty(body, party.id) : party;
  }

  const save: Save = async (mine, status, show) => {
    const before = base.current;
    try {
      return await send(partySchema.parse(mine), status);
    } catch (error) {
      mayExist.current ||= !hasStatus(error, 422);
      if (!before || !hasStatus(error, 409) || error.code !== 'stale_version') throw error;
    }
    const latest = await fetchParty(before.id);
    const theirs = partyValuesOf(latest);
    const { values, conflicts } = mergeEdits({ base: partyValuesOf(before), mine, theirs });
    base.current = latest;
    show(values);
    const isAgreed = conflicts.length === 0 || (await confirmOverwrite(conflicts));
    if (!isAgreed || !partySchema.safeParse(values).success) {
      throw new Error(t('partyEditor.conflict.notSaved'));
    }
    return save(values, latest.status === 'published' ? 'published' : status, show);
  };
  return save;
}
