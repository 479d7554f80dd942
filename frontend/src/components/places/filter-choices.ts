import { OCCUPANCIES, VIBES } from '@nightlife/contract/enums';
import type { FilterName, Filters } from '@nightlife/contract/rules/filters';
import { GENRES } from '@nightlife/contract/rules/music';
import { t } from 'i18next';
import type { Outlook } from '../../queries/feed-view';
import { formatDistance } from '../../services/format';

const NOT_PACKED = OCCUPANCIES.filter((occupancy) => occupancy !== 'packed');
const DISTANCES_M = [500, 1500, 3000, 10_000];

export interface FilterChoice {
  id: string;
  label: string;
  isOn: boolean;
  /** What a tap changes. */
  toggled: Filters;
}

function anyOf<Value extends string>(
  name: FilterName,
  values: readonly Value[],
  chosen: Value[] = [],
  labelOf: (value: Value) => string,
): FilterChoice[] {
  return values.map((id) => ({
    id,
    label: labelOf(id),
    isOn: chosen.includes(id),
    toggled: { [name]: values.filter((value) => chosen.includes(value) !== (value === id)) },
  }));
}

function crowdChoices(chosen: Filters['occupancy']): FilterChoice[] {
  const isNotPacked = chosen?.join() === NOT_PACKED.join();
  return [
    {
      id: 'notPacked',
      label: t('feed.filters.notPacked'),
      isOn: isNotPacked,
      toggled: { occupancy: isNotPacked ? [] : NOT_PACKED },
    },
    ...anyOf('occupancy', OCCUPANCIES, isNotPacked ? [] : chosen, (occupancy) =>
      t(`common.occupancy.${occupancy}`),
    ),
  ];
}

/** Every choice of every filter. Distance has none while there is nowhere to measure from. */
export function filterChoices({ area, filters }: Outlook): Record<FilterName, FilterChoice[]> {
  return {
    occupancy: crowdChoices(filters.occupancy),
    vibe: anyOf('vibe', VIBES, filters.vibe, (vibe) => t(`common.vibe.${vibe}`)),
    music: anyOf('music', GENRES, filters.music, (genre) => t(`venue.genre.${genre}`)),
    withinM: (area.origin ? DISTANCES_M : []).map((metres) => ({
      id: String(metres),
      label: formatDistance(metres).replace('.0', ''),
      isOn: filters.withinM === metres,
      toggled: { withinM: filters.withinM === metres ? undefined : metres },
    })),
  };
}
