import { stripVTControlCharacters } from 'node:util';
import { cleanLine } from '@nightlife/contract/rules/text';
import { LRUCache } from 'lru-cache';

/** `TradingName`, `trading_name` and `Trading name (2024)` have the same words. */
export function wordsOf(label: string): string[] {
  return (
    label
      .normalize('NFKC')
      .replace(/[([][^()[\]]*[)\]]/g, '')
      .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
      .toLowerCase()
      .match(/\p{L}+|\p{N}+/gu) ?? []
  );
}

// Every record of a file repeats the same few labels.
const keys = new LRUCache<string, string>({
  max: 1000,
  // `@type` is OpenStreetMap's kind of element, which is not the venue's `type`.
  memoMethod: (label) => (label.trim() === '@type' ? 'osmtype' : wordsOf(label).join('')),
});

/** `addr:street`, `Addr Street` and `ADDR_STREET` are one key. */
export function fieldKey(label: string): string {
  return keys.memo(label);
}

/** A record's values that are text or numbers, each as one tidy line. */
export class Fields {
  private readonly byLabel = new Map<string, string>();

  constructor(entries: [label: string, value: unknown][]) {
    for (const [label, value] of entries) {
      if (typeof value !== 'string' && typeof value !== 'number') continue;
      const uncoloured = stripVTControlCharacters(String(value));
      const text = cleanLine(uncoloured.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')).normalize();
      if (text && !this.byLabel.has(label)) this.byLabel.set(label, text);
    }
  }

  labels(): string[] {
    return [...this.byLabel.keys()];
  }

  firstOf(labels: string[] = []): string | undefined {
    return labels.map((label) => this.byLabel.get(label)).find(Boolean);
  }

  /** By its `fieldKey`. */
  tag(key: string): string | undefined {
    return this.firstOf(this.labels().filter((label) => fieldKey(label) === key));
  }
}

/** A bare number is no id: another file may count from 1 too. */
export function readOsmId(fields: Fields): string | undefined {
  const id = fields.tag('osmid') ?? fields.tag('id');
  return [id, `${fields.tag('osmtype')}/${id}`].find((text) =>
    /^(node|way|relation)\/\d{1,19}$/.test(text ?? ''),
  );
}
