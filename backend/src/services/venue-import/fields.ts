/** The names that files use for each field, best first, as `fieldKey` spells them. */
const ALIASES = {
  name: ['name', 'venuename', 'venue', 'placename', 'businessname', 'title', 'place'],
  lat: ['lat', 'latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x'],
  address: ['address', 'fulladdress', 'addrfull', 'streetaddress', 'addr'],
  street: ['street', 'addrstreet', 'streetname', 'addrplace'],
  houseNumber: ['housenumber', 'addrhousenumber', 'streetnumber'],
  city: ['city', 'addrcity', 'town', 'locality'],
  category: ['category', 'type', 'kind', 'venuetype'],
} as const;
export type FieldName = keyof typeof ALIASES;

/** `addr:street`, `Addr Street` and `ADDR_STREET` are one key. A note in brackets is dropped. */
export function fieldKey(label: string): string {
  return label
    .toLowerCase()
    .replace(/[([][^()[\]]*[)\]]/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function hasField(keys: string[], field: FieldName): boolean {
  return ALIASES[field].some((alias) => keys.includes(alias));
}

export function readField(fields: Map<string, string>, field: FieldName): string | undefined {
  return ALIASES[field].map((alias) => fields.get(alias)).find(Boolean);
}

/** Keeps the labelled values that are text or numbers, each as one tidy line. */
export function toFields(entries: [label: string, value: unknown][]): Map<string, string> {
  const fields = new Map<string, string>();
  for (const [label, value] of entries) {
    if (typeof value !== 'string' && typeof value !== 'number') continue;
    const text = String(value)
      .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
      .trim()
      .normalize();
    // `@type` is OpenStreetMap's kind of element, which is not the venue's `type`.
    const key = label.trim() === '@type' ? 'osmtype' : fieldKey(label);
    if (text && !fields.has(key)) fields.set(key, text);
  }
  return fields;
}

/** A bare number is no id: another file may count from 1 too. */
export function readOsmId(fields: Map<string, string>): string | undefined {
  const id = fields.get('osmid') ?? fields.get('id');
  return [id, `${fields.get('osmtype')}/${id}`].find((text) =>
    /^(node|way|relation)\/\d{1,19}$/.test(text ?? ''),
  );
}
