import { describe, expect, it } from 'vitest';
import { readVenueFile } from './read-venue-file';

const read = (content: string | object) =>
  readVenueFile(Buffer.from(typeof content === 'string' ? content : JSON.stringify(content)));
const venuesOf = (content: string | object) => read(content).venues.map(({ venue }) => venue);
const club = (name: string) => ({ amenity: 'nightclub', name });

describe('CSV', () => {
  it.each([
    ['commas', 'name,lat,lng\nCafé Öl,52.5,-13.25\n'],
    ['any order and case', 'LONGITUDE, Venue Name ,Latitude (WGS84)\n-13.25, Café Öl ,52.5'],
    ['semicolons and decimal commas', 'name;lat;lon\r\nCafé Öl;52,5;-13,25\r\n'],
    ['quoted decimal commas', 'name,lat,lon\n"Café Öl","52,5","-13,25"'],
    ['tabs and old Mac line ends', 'name\tlat\tlon\rCafé Öl\t52.5\t-13.25\r'],
    ['a byte-order mark', '\uFEFFname,lat,lon\nCafé Öl,52.5,-13.25'],
    ['a title', 'sep=;\nBars, pubs, and "clubs\n;;\nname;lat;lon\nCafé Öl;52.5;-13.25'],
    ['blank rows and a second header', 'name,lat,lon\n,,\n\nCafé Öl,52.5,-13.25,\nname,lat,lon'],
    ['hemispheres', 'name,lat,lon\nCafé Öl,52.5° N,13.25°W'],
    ['a typographic minus', 'name,lat,lon\nCafé Öl,+52.5,−13.25'],
    ['accounting negatives', 'name,lat,lon\nCafé Öl,52.5,(13.25)'],
    ['full-width digits and a trailing minus', 'name,lat,lon\nCafé Öl,５２.５,13.25-'],
    ['terminal colours', 'name,lat,lon\n\x1b[32mCafé Öl\x1b[0m,52.5,-13.25'],
    ['decomposed accents', 'name,lat,lon\nCafe\u0301 O\u0308l,52.5,-13.25'],
  ])('reads %s', (_, text) => {
    expect(venuesOf(text)).toEqual([{ name: 'Café Öl', lat: 52.5, lng: -13.25 }]);
    expect(read(text).skips).toEqual([]);
  });

  it('passes over a row of totals, but not a bar of that name', () => {
    const namesIn = (last: string) =>
      venuesOf(`name,lat,lon\nA,6.45,3.39\nB,6.43,3.42\n${last}`).map(({ name }) => name);
    expect(namesIn('Total,12.88,6.81')).toEqual(['A', 'B']);
    expect(namesIn('Total,6.44,3.41')).toEqual(['A', 'B', 'Total']);
    expect(venuesOf('name,lat,lon\nA,6.45,3.39\nB,0,0\nNext door,6.45,3.39')).toHaveLength(2);
  });

  it('reads the optional columns', () => {
    expect(
      venuesOf('name,lat,lon,street,house number,town,type\nA,1,2,Quay,7,Cork,Wine bar'),
    ).toMatchObject([{ address: 'Quay 7', city: 'Cork', category: 'Wine bar' }]);
  });

  it('takes only an OpenStreetMap id as an identity', () => {
    const text = '@type,@id,name,@lat,@lon\nway,7,A,1,2\n,8,B,1,2';
    expect(venuesOf(text).map((venue) => venue.externalPlaceId)).toEqual(['osm:way/7', undefined]);
  });

  it('names the line and the reason of each skipped row', () => {
    const rows = [
      'Title',
      'name,lat,lon,amenity',
      '"Two\nlines",1,2,bar',
      ',1,2,bar',
      'A,,2,bar',
      'B,0,0,bar',
      'C,91,2,bar',
      'D,52.512.055,2,bar',
      'E,13 E,52 N,bar',
      'F,52,5,13,4',
      'G,1,2,pharmacy',
      `${'x'.repeat(101)},1,2,bar`,
    ];
    expect(
      read(rows.join('\n')).skips.map(({ location, reason }) => `${location} ${reason}`),
    ).toEqual([
      'line 5 no_name',
      'line 6 no_position',
      'line 7 no_position',
      'line 8 bad_position',
      'line 9 bad_position',
      'line 10 bad_position',
      'line 11 misaligned',
      'line 12 not_nightlife',
      'line 13 too_long',
    ]);
  });
});

describe('headers', () => {
  const columnsOf = (header: string, picks: string[] = []) =>
    readVenueFile(Buffer.from(header), picks).columns;

  it("of a city's open-data list are understood", () => {
    const file = read(
      'Census year,Block ID,Building address,Trading_name,Business_address,Seating type,Longitude,Latitude\n' +
        '2023,5,2 Quay Street,The Depot,"Shop 1, 2 Quay Street",Indoor,144.96,-37.81',
    );
    expect(file.venues.map(({ venue }) => venue)).toEqual([
      { name: 'The Depot', address: 'Shop 1, 2 Quay Street', lat: -37.81, lng: 144.96 },
    ]);
    expect(file.columns).toEqual({
      name: ['Trading_name'],
      address: ['Business_address'],
      latitude: ['Latitude'],
      longitude: ['Longitude'],
    });
  });

  it.each([
    ['PremisesName', 'Owner name'],
    ['Name of the establishment', 'Street name'],
    ['BAR_NAME', 'Building name'],
    ['Pub name', 'Place'],
    ['Tavern name', 'Licensee name'],
    ['Title', 'Region name'],
  ])('give the name as %s, not %s', (name, other) => {
    expect(columnsOf(`${other},${name},lat,lng`).name).toEqual([name]);
  });

  it.each([
    ['Latitude WGS84', 'Longitude WGS84'],
    ['venue_lat', 'venue_long'],
    ['Y coordinate', 'X coordinate'],
  ])('give the position as %s and %s', (lat, lng) => {
    expect(columnsOf(`name,${lng},${lat},Email address,Happy hours`)).toEqual({
      name: ['name'],
      latitude: [lat],
      longitude: [lng],
    });
  });

  it('give the trading name, and the business name where there is none', () => {
    const text = 'Business name,DBA,lat,lng\nA Ltd,Depot,1,2\nKeller,,3,4';
    expect(venuesOf(text).map(({ name }) => name)).toEqual(['Depot', 'Keller']);
  });

  it('that leave the name open are refused with the candidates, until one is picked', () => {
    const header = 'Tavern name,Inn name,lat,lng';
    expect(() => columnsOf(header)).toThrow(/any of: Tavern name, Inn name.*--column/);
    expect(columnsOf(header, ['name=inn_name']).name).toEqual(['Inn name']);
    expect(() => columnsOf(header, ['name=Bar'])).toThrow(/name=Bar. The file has: Tavern name/);
    expect(() => columnsOf(header, ['colour=Inn name'])).toThrow(/FIELD is one of: name/);
  });

  it('that leave the address open are reported', () => {
    expect(read('name,lat,lng,Main address,Side address').undecided).toEqual({
      address: ['Main address', 'Side address'],
    });
  });

  it('that differ only in brackets can be told apart', () => {
    const bytes = Buffer.from('Name (de),Name (en),lat,lng\nKeller,Cellar,1,2');
    expect(readVenueFile(bytes, ['name=Name (en)']).venues[0]!.venue.name).toBe('Cellar');
  });

  it('work as GeoJSON properties too', () => {
    const geometry = { type: 'Point', coordinates: [2, 1] };
    expect(venuesOf({ type: 'Feature', geometry, properties: { trading_name: 'A' } })).toEqual([
      { name: 'A', lat: 1, lng: 2 },
    ]);
    expect(() => read({ type: 'Feature', geometry, properties: { Lokal: 'A' } })).toThrow(
      /The file has: Lokal/,
    );
  });
});

it.each([
  ['http://a.example/club', 'http://a.example/club', []],
  ['www.a.example; b.example', 'https://www.a.example', []],
  ['N/A', undefined, []],
  ['javascript:alert(1)', undefined, ['node/1']],
  ['info@a.example', undefined, ['node/1']],
  ['ask at the door', undefined, ['node/1']],
])('reads the website %s as %s', (given, website, trimmed) => {
  const tags = { ...club('A'), 'contact:website': given, opening_hours: 'Sa 23:00-08:00' };
  expect(read({ elements: [{ type: 'node', id: 1, lat: 1, lon: 2, tags }] })).toMatchObject({
    venues: [{ venue: { website, openingHours: 'Sa 23:00-08:00' } }],
    trimmed,
  });
});

describe('Overpass JSON', () => {
  const corners = [
    { lat: 10, lon: 20 },
    { lat: 12, lon: 24 },
  ];
  const parts = [
    ...corners.map((corner, index) => ({ type: 'node', id: index + 1, ...corner })),
    { type: 'way', id: 3, nodes: [1, 2] },
  ];

  it.each([
    ['node', { lat: 11, lon: 22 }],
    ['node', { lat: '11', lon: '22' }],
    ['way', { center: { lat: 11, lon: 22 }, nodes: [98, 99] }],
    ['way', { geometry: [...corners, null] }],
    ['way', { bounds: { minlat: 10, minlon: 20, maxlat: 12, maxlon: 24 } }],
    ['way', { nodes: [1, 2, 1] }],
    [
      'relation',
      {
        members: [
          { type: 'way', ref: 3 },
          { type: 'relation', ref: 9 },
        ],
      },
    ],
  ])('places a %s given as %j', (type, shape) => {
    const file = read({ elements: [{ type, id: 9, tags: club('Depot'), ...shape }, ...parts] });
    expect(file.venues.map(({ venue }) => venue)).toEqual([
      { externalPlaceId: `osm:${type}/9`, name: 'Depot', category: 'nightclub', lat: 11, lng: 22 },
    ]);
    expect(file.skips).toEqual([]);
  });

  it('skips tagged things that are no place to go out', () => {
    const tagged = [
      { entrance: 'main', name: 'Side door' },
      { 'disused:amenity': 'bar', name: 'Closed' },
      { amenity: 'restaurant', name: 'Diner' },
      { amenity: 'restaurant;bar', name: 'Both' },
      { tourism: 'hotel', bar: 'yes', name: 'Lobby' },
    ];
    const elements = tagged.map((tags, id) => ({ type: 'node', id, lat: 1, lon: 2, tags }));
    expect(venuesOf({ elements }).map(({ name }) => name)).toEqual(['Both', 'Lobby']);
    expect(read({ elements }).skips.map(({ reason }) => reason)).toEqual(
      Array(3).fill('not_nightlife'),
    );
  });

  it('skips a way whose nodes are not in the file', () => {
    expect(read({ elements: [{ type: 'way', id: 1, nodes: [5], tags: club('A') }] }).skips).toEqual(
      [{ location: 'way/1', reason: 'no_position' }],
    );
  });
});

describe('GeoJSON', () => {
  const ring = (west: number, east: number) => [
    [west, 10],
    [east, 10],
    [east, 12],
    [west, 10],
  ];

  it.each([
    [{ type: 'Point', coordinates: [22, 11, 300] }, 22],
    [{ type: 'Polygon', coordinates: [ring(20, 24)] }, 22],
    [{ type: 'MultiPolygon', coordinates: [[ring(20, 21)], [ring(23, 24)]] }, 22],
    [{ type: 'Polygon', coordinates: [ring(179.5, -178.5)] }, -179.5],
  ])('places %j', (geometry, lng) => {
    expect(venuesOf({ type: 'Feature', properties: { Name: 'Depot' }, geometry })).toEqual([
      { name: 'Depot', lat: 11, lng },
    ]);
  });

  it('applies the OpenStreetMap rules to tagged features', () => {
    const geometry = { type: 'Point', coordinates: [2, 1] };
    const file = read({
      features: [
        { id: 'node/1', properties: { ...club('A'), 'addr:street': 'Quay' }, geometry },
        { properties: { '@id': 'node/2', shop: 'bakery', name: 'B' }, geometry },
        { properties: { name: 'C' }, geometry: null },
      ],
    });
    expect(file.venues).toMatchObject([
      { venue: { externalPlaceId: 'osm:node/1', address: 'Quay' } },
    ]);
    expect(file.skips).toEqual([
      { location: 'node/2', reason: 'not_nightlife' },
      { location: 'feature 3', reason: 'no_position' },
    ]);
  });
});

describe('a file that cannot be read', () => {
  it.each(['latin1', 'utf16le'] as const)('in %s is told how to save as UTF-8', (encoding) => {
    expect(() => readVenueFile(Buffer.from('name,lat,lng\nCafé,1,2', encoding))).toThrow(
      /CSV UTF-8/,
    );
  });

  it.each([
    [' \n', /is empty/],
    ['name,city\nA,B', /No column was found for: latitude, longitude/],
    ['name,lat,lng\nA,1,2\n"B,1,2\nC,1,2', /Line 3 has a quotation mark/],
    ['{"elements": [{"type": "node"', /not valid JSON/],
    ['{"elements": [{"type": "node", "id": "x"}]}', /At elements\.0\.id/],
    ['{"elements": [], "remark": "runtime error: Query timed out"}', /did not finish/],
    ['{"features": [], "crs": {"properties": {"name": "EPSG:2056"}}}', /EPSG:2056.*WGS 84/],
    ['[{"name": "A"}]', /neither "elements" nor "features"/],
    ['// Bars\n{"features": []}', /other text before its JSON/],
    ['<osm></osm>', /XML/],
  ])('%j names the cause', (text, message) => {
    expect(() => read(text)).toThrow(message);
  });
});
