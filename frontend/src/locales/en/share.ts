export const share = {
  title: 'Share your night',
  share: 'Share card',
  save: 'Save photo',
  saved: 'Photo saved.',
  copyLink: 'Copy link',
  copied: 'Link copied.',
  failed: 'That did not work. Check your connection and try again.',
  photoFailed: 'The photo did not load, so the card cannot be made yet.',
  denied: 'Allow Nightlife to add to your photos in Settings.',
  settings: 'Settings',
  card: { crowd: 'Crowd', vibe: 'Vibe', music: 'Music', ratio: 'Women', by: 'Seen by {{name}}' },
} as const;
