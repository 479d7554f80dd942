export { refreshPlaces as refreshHotVenues, wirePlaces as wireHotVenues } from './places';
