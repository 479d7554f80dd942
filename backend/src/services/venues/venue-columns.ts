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
