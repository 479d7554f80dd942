import type { PhotoSize } from '../enums';

export const LINK_KINDS = ['party', 'venue', 'post', 'person'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

/** The links that people share, by the first part of their path. An id follows it. */
export const LINK_FOLDERS = new Map<string, LinkKind>([
  ['parties', 'party'],
  ['venues', 'venue'],
  ['posts', 'post'],
  ['people', 'person'],
  ['add', 'person'],
]);

const FOLDER_AND_ID = /^\/(\w+)\/([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\/?(?:[?#]|$)/i;

export function sharedLinkAt(path: string): { kind: LinkKind; id: string } | undefined {
  const [, folder = '', id = ''] = FOLDER_AND_ID.exec(path) ?? [];
  const kind = LINK_FOLDERS.get(folder);
  return kind && { kind, id: id.toLowerCase() };
}

/** The smaller sizes are cropped, and a flyer must be read whole. */
export function linkPhotoSize(kind: LinkKind): PhotoSize {
  return kind === 'party' ? 'full' : 'thumb';
}
