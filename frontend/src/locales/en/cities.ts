export const cities = {
  title: 'Choose a city',
  search: 'Search cities',
  useLocation: 'Use my location',
  useLocationHint: 'Used to find what is near, and never stored.',
  busy: 'Busy right now',
  prompt: 'Type the name of any city in the world.',
  noMatch: 'No city is called “{{search}}”. Try the nearest larger one.',
  locating: 'Finding where you are…',
  needed: {
    title: 'Where are you going out?',
    denied: 'Location is off for this app. Pick a city to see what is happening there.',
    unavailable: "This device can't tell where it is. Pick a city to see what is happening there.",
  },
  stillDenied: 'Location is off. Allow it in the settings of this app or site, then try again.',
} as const;
