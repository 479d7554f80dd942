import type { Radar } from '@nightlife/contract/schemas/radar';
import { useRadarFact } from '../../queries/radar';

const idsOf = ({ friends }: Radar): string[] => friends.map(({ person }) => person.id);

/** The ids of the viewer's friends. It fetches the Radar if the device has none. */
export function useFriends(): string[] | undefined {
  return useRadarFact(idsOf);
}
