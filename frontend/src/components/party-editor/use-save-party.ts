import type { Party, PartyInput } from '@nightlife/contract/schemas/party';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { saveParty } from '../../queries/parties';
import { hasStatus } from '../../services/api/api-error';
import { uploadPhoto } from '../../services/api/media';
import { request } from '../../services/api/request';
import { partyInputOf, type ValidPartyValues } from './party-form';

type Save = (values: ValidPartyValues, status: PartyInput['status']) => Promise<Party>;

async function timeZoneOf({ id, timeZone }: ValidPartyValues['venue']): Promise<string> {
  return timeZone ?? (await request('GET /venues/:id', { params: { id } })).timeZone;
}

/** Creates or changes a party. Trying again after a lost reply neither doubles it nor drops edits. */
export function useSaveParty(saved: Party | undefined, setsHosts: boolean): Save {
  const [clientId] = useState(randomUUID);
  const mayExist = useRef(false);

  return async (values, status) => {
    const { flyer, myRole, coHosts } = values;
    const body = {
      ...partyInputOf(values, await timeZoneOf(values.venue), saved),
      ...(setsHosts && { myRole, coHosts }),
      flyerKey: flyer.uri ? await uploadPhoto(flyer.uri) : flyer.key,
      clientId,
      status,
    };
    try {
      const party = await saveParty(body, saved?.id);
      // A repeated creation answers with the party as it was first sent.
      return mayExist.current && !saved ? await saveParty(body, party.id) : party;
    } catch (error) {
      mayExist.current ||= !hasStatus(error, 422);
      throw error;
    }
  };
}
