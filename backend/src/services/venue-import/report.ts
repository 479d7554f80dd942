import { SKIP_REASONS, type Skip } from './records';

export interface ImportReport {
  added: number;
  updated: number;
  skips: Skip[];
}

const EXAMPLES_PER_REASON = 5;

export function formatImportReport({ added, updated, skips }: ImportReport): string {
  const lines = Object.entries(SKIP_REASONS).flatMap(([reason, explanation]) => {
    const locations = skips.filter((skip) => skip.reason === reason).map((skip) => skip.location);
    if (locations.length === 0) return [];
    const examples = locations.slice(0, EXAMPLES_PER_REASON).join(', ');
    const more = locations.length > EXAMPLES_PER_REASON ? ', …' : '';
    return `  ${locations.length} ${explanation}${reason === 'unchanged' ? '' : ` (${examples}${more})`}`;
  });
  return [`Added ${added}, updated ${updated}, skipped ${skips.length}.`, ...lines].join('\n');
}
