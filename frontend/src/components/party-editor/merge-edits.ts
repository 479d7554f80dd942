import { t } from 'i18next';
import type { OfferField, OfferList, OfferValues } from '../offers/offers-form';
import type { PartyValues } from './party-form';

/** The form as it was opened, as this editor has it, and as it has been saved meanwhile. */
interface Versions<Value> {
  base: Value;
  mine: Value;
  theirs: Value;
}

/** Something that both changed, each in their own way. */
export interface Conflict {
  label: string;
  theirs: string;
}

const TEXT_FIELDS = [
  'title',
  'description',
  'startDate',
  'startTime',
  'endDate',
  'endTime',
] as const;
const OFFER_FIELDS: OfferField[] = [
  'name',
  'price',
  'quantity',
  'maxPerPerson',
  'minSpend',
  'capacity',
];

const isUntouched = (offer: OfferValues, base: OfferValues): boolean =>
  OFFER_FIELDS.every((field) => offer[field] === base[field]);

class Merge {
  readonly conflicts: Conflict[] = [];

  /** Takes the value of whoever changed it. Where both did, it keeps mine and notes theirs. */
  field<Values, Name extends keyof Values>(
    { base, mine, theirs }: Versions<Values>,
    name: Name,
    label: string,
    {
      identify = String,
      show = identify,
    }: Partial<Record<'identify' | 'show', (value: Values[Name]) => string>> = {},
  ): Values[Name] {
    const [was, my, their] = [base, mine, theirs].map((values) => identify(values[name]));
    if (my === was) return theirs[name];
    if (their !== was && their !== my) this.conflicts.push({ label, theirs: show(theirs[name]) });
    return mine[name];
  }

  offers(list: OfferList, versions: Versions<PartyValues['offers']>): OfferValues[] {
    const [base, mine, theirs] = [versions.base[list], versions.mine[list], versions.theirs[list]];
    const sameIn = (offers: OfferValues[], { id }: OfferValues): OfferValues | undefined =>
      offers.find((offer) => id && offer.id === id);
    const theirNew = theirs.filter((offer) => !sameIn(base, offer));

    const kept = mine.flatMap((offer) => {
      const [was, their] = [sameIn(base, offer), sameIn(theirs, offer)];
      if (was && their) return this.offer(list, { base: was, mine: offer, theirs: their });
      // After a lost reply, the offer that "they" added under this name is this editor's own.
      if (!was)
        return { ...offer, id: theirNew.find(({ name }) => name === offer.name.trim())?.id };
      if (isUntouched(offer, was)) return [];
      this.conflicts.push({ label: offer.name, theirs: t('partyEditor.conflict.removed') });
      return { ...offer, id: undefined, taken: 0 };
    });
    for (const their of theirs.filter((offer) => !sameIn(mine, offer))) {
      const was = sameIn(base, their);
      if (!was || isUntouched(their, was)) continue;
      this.conflicts.push({ label: their.name, theirs: t('partyEditor.conflict.edited') });
    }
    return [...kept, ...theirNew.filter((offer) => !sameIn(kept, offer))];
  }

  private offer(list: OfferList, versions: Versions<OfferValues>): OfferValues {
    const merged = { ...versions.theirs };
    for (const name of OFFER_FIELDS) {
      const field = t(
        name === 'quantity' ? `orders.editor.${list}.quantity` : `orders.editor.${name}`,
      );
      const label = t('partyEditor.conflict.ofOffer', { field, offer: versions.mine.name });
      merged[name] = this.field(versions, name, label);
    }
    return merged;
  }
}

/** Joins two hosts' edits of one party, field by field. Nothing that this editor typed is lost. */
export function mergeEdits(versions: Versions<PartyValues>): {
  values: PartyValues;
  conflicts: Conflict[];
} {
  const merge = new Merge();
  const { base, mine, theirs } = versions;
  const offers = { base: base.offers, mine: mine.offers, theirs: theirs.offers };
  const values = { ...mine };
  for (const name of TEXT_FIELDS)
    values[name] = merge.field(versions, name, t(`partyEditor.${name}`));
  values.venue = merge.field(versions, 'venue', t('partyEditor.venue'), {
    identify: (venue) => venue?.id ?? '',
    show: (venue) => venue?.name ?? '',
  });
  values.flyer = merge.field(versions, 'flyer', t('partyEditor.flyer'), {
    identify: ({ key, uri }) => uri ?? key ?? '',
    show: ({ key }) => t(key ? 'partyEditor.conflict.edited' : 'partyEditor.conflict.removed'),
  });
  values.offers = {
    currency: merge.field(offers, 'currency', t('orders.editor.currency')),
    ticketTypes: merge.offers('ticketTypes', offers),
    tablePackages: merge.offers('tablePackages', offers),
  };
  values.myRole = merge.field(versions, 'myRole', t('partyEditor.myRole'));
  values.coHosts = merge.field(versions, 'coHosts', t('partyEditor.hosts'), {
    identify: (hosts) =>
      hosts
        .map(({ username, role }) => `${username} (${role})`)
        .sort()
        .join(', '),
  });
  return { values, conflicts: merge.conflicts };
}
