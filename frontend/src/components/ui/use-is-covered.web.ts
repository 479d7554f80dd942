import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Bottom to top. */
const useOpenSheets = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Counts the caller as an open sheet, and says whether a later one lies over it. */
export function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
  }, [id]);
  return useOpenSheets(({ ids }) => ids.slice(0, -1).includes(id));
}
