import { REPORT_REASONS } from '@nightlife/contract/rules/report-reasons';

export const report = {
  title: {
    post: 'Report post',
    message: 'Report message',
    user: 'Report person',
    party: 'Report party',
  },
  question: 'What is wrong?',
  reason: {
    ...REPORT_REASONS,
    other: 'Something else',
  },
  details: 'Details (optional)',
  detailsRequired: 'Details',
  explain: 'Say what is wrong, so that a moderator can act.',
  tooLong: 'That is too long. Please shorten it.',
  private: 'Nobody is told who reported them.',
  blocks:
    'Reporting a person also blocks them. You can undo that in Settings, under Blocked people.',
  send: 'Send report',
  sent: 'Reported. You will not see it again.',
  sentAndBlocked: 'Reported and blocked.',
} as const;
