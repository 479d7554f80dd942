import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { Detour } from './detour';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function openDetour(isCutOff: boolean) {
  const links = { isCutOff: vi.fn(() => isCutOff), tell: vi.fn(async () => {}), onGap: vi.fn() };
  return { ...links, detour: new Detour(links) };
}

it('answers once, copies while it is asked, and stops by itself', async () => {
  const { detour, tell, onGap } = openDetour(false);
  for (let second = 0; second < 10; second++) {
    detour.hear('cut-off');
    detour.hear('copying');
    await vi.advanceTimersByTimeAsync(1000);
    expect(detour.isOpen()).toBe(true);
  }
  await vi.advanceTimersByTimeAsync(5000);
  expect(detour.isOpen()).toBe(false);
  expect(tell.mock.calls).toEqual([['copying']]);
  expect(onGap).not.toHaveBeenCalled();
});

it('answers again if its answer did not go out', async () => {
  const { detour, tell } = openDetour(false);
  tell.mockRejectedValueOnce(new Error('No connection'));
  detour.hear('cut-off');
  await vi.advanceTimersByTimeAsync(1000);
  detour.hear('cut-off');
  expect(tell.mock.calls).toEqual([['copying'], ['copying']]);
});

it('catches up once for many answers, and again for a late one', async () => {
  const { detour, onGap } = openDetour(true);
  await detour.noteLoss();
  for (let server = 0; server < 70; server++) detour.hear('copying');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(onGap).toHaveBeenCalledTimes(1);
  detour.hear('copying');
  await vi.advanceTimersByTimeAsync(10_000);
  expect(onGap).toHaveBeenCalledTimes(2);
});

it('adds no catch-up, and stops asking, when Redis is back at once', async () => {
  const { detour, isCutOff, tell, onGap } = openDetour(true);
  await detour.noteLoss();
  isCutOff.mockReturnValue(false);
  await vi.advanceTimersByTimeAsync(10_000);
  expect(tell.mock.calls).toEqual([['cut-off']]);
  expect(onGap).not.toHaveBeenCalled();
});
