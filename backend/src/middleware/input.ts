import type { z } from 'zod';
import { invalid } from '../errors';

const MAX_DEPTH = 8;
/** NUL, which PostgreSQL refuses, and half of a surrogate pair, which UTF-8 cannot hold. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

function assertStorable(value: unknown, depth: number): void {
  if (typeof value === 'string' && UNSTORABLE.test(value)) {
    throw invalid('The text contains a character that cannot be stored.');
  }
  if (typeof value !== 'object' || value === null) return;
  if (depth === MAX_DEPTH) throw invalid('The request is nested too deeply.');
  for (const child of Object.values(value)) assertStorable(child, depth + 1);
}

/** For a schema that has no wording of its own, in place of zod's developer-speak. */
function describeIssue(issue: z.core.$ZodRawIssue): string {
  const field = issue.path?.findLast((step) => typeof step === 'string');
  if (field === undefined) return 'The request is missing its details, or they are not valid.';
  const words = field.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);
  const label = words.charAt(0).toUpperCase() + words.slice(1);
  const unit = issue.origin === 'string' ? ' characters' : issue.origin === 'array' ? ' items' : '';

  if (issue.input === undefined) return `${label} is required.`;
  if (issue.code === 'too_big') return `${label} can be at most ${issue.maximum}${unit}.`;
  if (issue.code === 'too_small') return `${label} must be at least ${issue.minimum}${unit}.`;
  if (issue.code === 'invalid_value') return `${label} must be one of: ${issue.values.join(', ')}.`;
  return `${label} is not valid.`;
}

/** The one gate for what clients send, over HTTP and sockets alike. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  assertStorable(input, 0);
  const parsed = schema.safeParse(input, { error: describeIssue });
  if (!parsed.success) throw invalid(parsed.error.issues[0]?.message ?? 'That is not valid.');
  return parsed.data;
}
