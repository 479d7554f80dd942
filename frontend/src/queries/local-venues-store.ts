import { distanceM, isLocal, roundForReads, type Point } from '@nightlife/contract/rules/distance';
import {
  mergeVenueParts,
  type VenuePart,
  type VenueRow,
} from '@nightlife/contract/rules/venue-parts';
import type { Venue, VenueInput, VenueRef } from '@nightlife/contract/schemas/venue';
import { create } from 'zustand';
import { request } from '../services/api/request';
import { onCatchUp, onLiveEvent } from '../services/connection/live-events';
import { currentAccount, type Account } from '../services/session/account';
import { onStorageFull } from '../services/storage/make-room';
import { dropSavedVenues, readSavedVenues, saveVenues } from '../services/venues/saved-venues';
import { isOffline } from '../store/slices/connection';
import { useDeviceLocation } from '../store/slices/location';
import { useView } from '../store/slices/view';
import { afterFetching } from './query-client';

/*
 * The venues of the Local area, kept on the phone so that posting needs no signal. They are too
 * many for the query cache, which is read before the first screen and written on every change.
 */

/** The download reaches 25 km, so a walk changes nothing. */
const REFRESH_AFTER_M = 3000;
const RETRY_AFTER_MS = 30_000;

/** Enough to post at. */
export type KnownVenue = VenueRef &
  Partial<Venue> & {
    /** Set on a venue that was added with no signal. The server does not know its id. */
    unlisted?: VenueInput;
  };

interface LocalVenuesState {
  parts: VenuePart[];
  isRefreshing: boolean;
  /** Why the last refresh failed. */
  error: Error | null;
  /** Where the last refresh looked. Undefined before the first. */
  centre?: Point | null;
}

export const useLocalVenues = create<LocalVenuesState>(() => ({
  parts: [],
  isRefreshing: false,
  error: null,
}));

/** People post where they are, so a picked city counts only while the phone has no position. */
export function venueCentre(): Point | null {
  const { city } = useView.getState();
  return useDeviceLocation.getState().point ?? (city && roundForReads(city));
}

function hasMoved(): boolean {
  const [before, now] = [useLocalVenues.getState().centre, venueCentre()];
  return (
    now !== null && before !== undefined && (!before || distanceM(before, now) > REFRESH_AFTER_M)
  );
}

async function download({ storage }: Account, centre: Point): Promise<void> {
  const held = useLocalVenues.getState().parts.flatMap(({ version }) => version || []);
  const reply = await request('POST /venues/local', { body: { ...centre, held } });
  if (reply.parts.length === 0 && reply.kept.length === held.length) return;

  const parts = mergeVenueParts(useLocalVenues.getState().parts, reply);
  useLocalVenues.setState({ parts });
  saveVenues(storage, parts, centre).catch(console.warn);
}

function forgetVenues(): void {
  useLocalVenues.setState(useLocalVenues.getInitialState(), true);
}

/** Shows what is saved, then fetches the parts that have changed. It never rejects. */
export async function refreshLocalVenues(): Promise<void> {
  const account = currentAccount();
  const before = useLocalVenues.getState();
  if (!account || before.isRefreshing) return;
  const update = (changes: Partial<LocalVenuesState>): void => {
    if (!account.closed.aborted) useLocalVenues.setState(changes);
  };

  account.closed.addEventListener('abort', forgetVenues);
  const centre = venueCentre();
  update({ isRefreshing: true, centre });
  try {
    if (before.centre === undefined) update({ parts: await readSavedVenues(account.storage) });
    if (centre && !account.closed.aborted) await download(account, centre);
    update({ isRefreshing: false, error: null });
  } catch (error) {
    update({ isRefreshing: false, error: error as Error });
  }
  if (hasMoved()) await refreshLocalVenues();
}

function toRow({
  id,
  name,
  lat,
  lng,
  city,
  address = null,
  category = null,
}: KnownVenue): VenueRow {
  return [id, name, lat, lng, city, address, category];
}

const holds = ({ venues }: VenuePart, venueId: string): boolean =>
  venues.some(([id]) => id === venueId);

/** Holds a venue that is newer than the download, in a part with no version, until the next one. */
export function noteVenue(venue: KnownVenue): void {
  const { parts, centre } = useLocalVenues.getState();
  if (!centre || !isLocal(centre, venue) || parts.some((part) => holds(part, venue.id))) return;
  useLocalVenues.setState({
    parts: [...parts, { version: '', hasOsm: false, venues: [toRow(venue)] }],
  });
}

function replaceVenue(venueId: string, venue: KnownVenue | null): void {
  const replaced = (part: VenuePart): VenuePart => ({
    ...part,
    venues: [...part.venues.filter(([id]) => id !== venueId), ...(venue ? [toRow(venue)] : [])],
  });
  useLocalVenues.setState(({ parts }) => ({
    parts: parts.map((part) => (holds(part, venueId) ? replaced(part) : part)),
  }));
}

/** Returns the function that stops it. */
export function keepLocalVenues({ storage }: Account): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  const followMove = (): unknown => hasMoved() && refreshLocalVenues();
  const stops = [
    onCatchUp(() => afterFetching().then(refreshLocalVenues)),
    useDeviceLocation.subscribe(followMove),
    useView.subscribe(followMove),
    useLocalVenues.subscribe(({ error }) => {
      clearTimeout(retry);
      if (error && !isOffline()) retry = setTimeout(refreshLocalVenues, RETRY_AFTER_MS);
    }),
    onLiveEvent('post.new', ({ venue }) => noteVenue(venue)),
    onLiveEvent('venue.changed', ({ venueId, venue }) => replaceVenue(venueId, venue)),
    onStorageFull(() => dropSavedVenues(storage)),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(retry);
  };
}
