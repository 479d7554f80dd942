import type { Gender } from '@nightlife/contract/enums';

export interface Character {
  username: string;
  displayName: string;
  gender: Gender;
}

const character = (displayName: string, gender: Gender): Character => ({
  username: displayName.toLowerCase().replace(/[^a-z]+/g, '_'),
  displayName,
  gender,
});

/** The people that the sign-in screen offers. Everyone here is invented. */
export const LEADS = {
  maya: { ...character('Maya Okafor', 'woman'), role: 'partygoer' },
  leo: { ...character('Leo Brandt', 'man'), role: 'partygoer' },
  zara: { ...character('Zara Quinn', 'woman'), role: 'host' },
  sam: { ...character('Sam Rivera', 'non_binary'), role: 'moderator' },
} as const;
export type Lead = keyof typeof LEADS;

/** They do the posting, so that the leads keep their hourly allowance. */
export const CROWD: Character[] = [
  character('Nia Adeyemi', 'woman'),
  character('Jonas Weiss', 'man'),
  character('Priya Nair', 'woman'),
  character('Mateo Cruz', 'man'),
  character('Yuki Mori', 'non_binary'),
  character('Amara Bello', 'woman'),
  character('Theo Marsh', 'man'),
  character('Ines Duarte', 'woman'),
  character('Kofi Mensah', 'man'),
  character('Lena Novak', 'woman'),
  character('Omar Haddad', 'man'),
  character('Freya Lund', 'woman'),
  character('Remy Laurent', 'non_binary'),
  character('Chloe Park', 'woman'),
  character('Dario Conti', 'man'),
  character('Tess Walker', 'woman'),
];

/** The domain is reserved for examples, so no mail to it reaches anyone. */
export const emailOf = ({ username }: Character): string => `${username}@demo.example`;
