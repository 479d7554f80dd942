import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { venues } from '../../db/schema/venues';

/** Selects a `VenueRef`. */
export const venueRefColumns = {
  id: venues.id,
  name: venues.name,
  city: venues.city,
  lat: venues.lat,
  lng: venues.lng,
};

/** Selects a `Venue`. */
export const venueColumns = {
  ...venueRefColumns,
  address: venues.address,
  category: venues.category,
  timeZone: venues.timeZone,
  source: venues.source,
};

export const listedVenueColumns = {
  ...venueColumns,
  website: venues.website,
  openingHours: venues.openingHours,
};
export type ListedVenue = SelectResultFields<typeof listedVenueColumns>;
