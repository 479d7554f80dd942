import { afterGlance, NO_PROGRESS, waitingForMe } from './reading';

const chat = { unreadSeqs: [3, 4, 5, 6, 7, 8], forMeSeqs: [4, 7] };
const glance = (seqs: number[], isReadingOn: boolean, progress = NO_PROGRESS) =>
  afterGlance(progress, chat, { seqs, isReadingOn });

it('reads as far as the screen has shown, and never backwards', () => {
  const progress = glance([3, 4, 5], true);

  expect([progress.seenSeq, waitingForMe(progress, chat)]).toEqual([5, [7]]);
  expect(glance([1, 2], true, progress)).toBe(progress);
});

it('leaves unread what a look-up passes over, or a saved copy lacks', () => {
  expect(glance([6, 7, 8], false).seenSeq).toBe(0);
  expect(glance([2, 3, 8], false).seenSeq).toBe(3);
});

it('keeps a mention within reach after a jump past it, until it has been seen', () => {
  const jumped = glance([7, 8], true);
  const allRead = { unreadSeqs: [], forMeSeqs: [] };
  expect(waitingForMe(jumped, allRead)).toEqual([4]);

  const seen = afterGlance(jumped, allRead, { seqs: [3, 4], isReadingOn: true });
  expect(waitingForMe(seen, allRead)).toEqual([]);
});
