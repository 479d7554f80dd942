import { errorCode, OperatorError } from '../errors';

const FILE_PROBLEMS: Record<string, string> = {
  ENOENT: 'There is no such file or folder',
  EISDIR: 'That is a folder, not a file',
  EEXIST: 'That is a file, not a folder',
  ENOTDIR: 'That is a file, not a folder',
  EROFS: 'The disk is read-only',
  EACCES: 'Permission was denied',
  ENOSPC: 'The disk is full',
};

/** Puts the failures that the operator can fix into their words. */
export function explainFailure(error: unknown, file: string, lead = ''): unknown {
  const problem = FILE_PROBLEMS[errorCode(error) ?? ''];
  if (!problem) return error;
  const path = error instanceof Error && 'path' in error ? error.path : file;
  return new OperatorError(`${lead}${problem}: ${path}`);
}
