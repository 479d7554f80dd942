import type { Fields } from './fields';
import type { Columns, ImportedVenue } from './records';

const MAX_LENGTH = 500;
const NOTHING = /^(n\/?a|none|null|unknown|[-–—?]+)$/i;

/** Files list several with semicolons, and leave the scheme out. The app opens only web pages. */
function toWebsite(text: string): string | undefined {
  const [first = ''] = text.split(/\s*;\s*/);
  const address = /^[a-z][a-z\d+-]*:/i.test(first) ? first : `https://${first}`;
  if (address.length > MAX_LENGTH || /\s/.test(address) || !URL.canParse(address)) return undefined;
  const { protocol, hostname, username } = new URL(address);
  return /^https?:$/.test(protocol) && hostname.includes('.') && !username ? address : undefined;
}

type Extras = Pick<ImportedVenue, 'website' | 'openingHours'>;

/** A venue is worth having without these, so one that cannot be used is only left out. */
export function readExtras(fields: Fields, columns: Columns): Extras & { isTrimmed: boolean } {
  const [site, hours] = [columns.website, columns['opening hours']].map(
    (labels) => fields.firstOf(labels)?.replace(NOTHING, '') || undefined,
  );
  const website = site && toWebsite(site);
  const openingHours = hours && hours.length <= MAX_LENGTH ? hours : undefined;
  return {
    website,
    openingHours,
    isTrimmed: Boolean((site && !website) || (hours && !openingHours)),
  };
}
