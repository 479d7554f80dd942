import { listSome } from '../../errors';
import { describeChoice } from './columns';
import { SKIP_REASONS, type VenueFile } from './records';

export interface ImportReport extends Omit<VenueFile, 'venues'> {
  added: number;
  updated: number;
}

export function formatImportReport(report: ImportReport): string {
  const { added, updated, skips, trimmed, columns, undecided } = report;
  const skipped = Object.entries(SKIP_REASONS).flatMap(([reason, explanation]) => {
    const locations = skips.filter((skip) => skip.reason === reason).map((skip) => skip.location);
    if (locations.length === 0) return [];
    return `  ${locations.length} ${explanation}${reason === 'unchanged' ? '' : ` (${listSome(locations)})`}`;
  });
  const used = Object.entries(columns).map(([field, labels]) => `${field}=${labels.join(' or ')}`);
  return [
    `Added ${added}, updated ${updated}, skipped ${skips.length}.`,
    ...skipped,
    ...(trimmed.length > 0
      ? [`Left out the unusable website or hours of ${trimmed.length} (${listSome(trimmed)}).`]
      : []),
    `Columns used: ${used.join(', ') || 'none'}.`,
    ...Object.entries(undecided).map(([field, labels]) => describeChoice(field, labels)),
  ].join('\n');
}
