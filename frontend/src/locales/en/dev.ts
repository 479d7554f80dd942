export const dev = {
  title: 'Dev mode',
  people: 'Step in as someone from the demo night.',
  signInAs: 'Sign in as {{name}}',
  roles: { partygoer: 'Partygoer', host: 'Host', moderator: 'Moderator' },
  noMail: 'Use any address. Its code will be shown here.',
  code: 'The emailed code is {{code}}',
  useCode: 'Use this code',
} as const;
