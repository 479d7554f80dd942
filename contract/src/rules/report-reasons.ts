/** What the app offers to choose from. A report's reason starts with one, and details follow. */
export const REPORT_REASONS = {
  inPhoto: 'I am in this photo',
  harassment: 'Harassment or hate',
  sexual: 'Nudity or sexual content',
  danger: 'Violence or danger',
  underage: 'Someone under 18',
  spam: 'Spam, scam or fake',
} as const;
