import {parseCoordinates} from '../parseCoordinates';

test.each([
  '-23.55052, -46.63331',
  '-23.55052,-46.63331',
  '  -23.55052\t-46.63331\n',
  '(−23.55052, −46.63331)',
  '\u202a-23.55052, -46.63331\u202c',
  '-23,55052, -46,63331',
  '-23,55052,-46,63331',
  '-23,55052; -46,63331',
  '-23.55052°, -46.63331°',
  '23.55052° S, 46.63331° W',
  '23,55052 s 46,63331 o',
  `23°33'01.9"S 46°37'59.9"W`,
  '23º 33′ 1,9″ S, 46º 37′ 59,9″ O',
  `-23°33'01.9'' -46°37'59.9''`,
  'S 23° 33.031 W 046° 37.999',
  '23 33 01.9 S 46 37 59.9 W',
  '46.63331W 23.55052S',
  'Lat: -23.55052 Long: -46.63331',
  'longitude=-46.63331, latitude=-23.55052',
  'Lat/Lng: -23.55052, -46.63331',
  'geo:-23.55052,-46.63331?z=17',
  'https://maps.google.com/?q=-23.55052,-46.63331',
  'My location: https://maps.google.com/maps?q=-23.55052%2C-46.63331&z=17',
  'https://www.google.com/maps/@-23.55052,-46.63331,17z',
  'https://www.google.com/maps/search/-23.55052,+-46.63331?entry=tts',
  'https://www.google.com/maps/place/Se/@-23.6,-46.7,15z/data=!4m6!8m2!3d-23.55052!4d-46.63331',
  'https://maps.apple.com/?ll=-23.55052,-46.63331&q=Dropped%20Pin',
  'https://waze.com/ul?ll=-23.55052%2C-46.63331&navigate=yes',
  'https://www.openstreetmap.org/?mlat=-23.55052&mlon=-46.63331#map=12/-23.6/-46.7',
])('parses %j', text => {
  expect(parseCoordinates(text)).toEqual({
    ok: true,
    value: {
      lat: expect.closeTo(-23.55052, 4),
      lng: expect.closeTo(-46.63331, 4),
    },
  });
});

test('parses positive coordinates with decimal commas and no space', () => {
  expect(parseCoordinates('41,38740,2,16860')).toEqual({
    ok: true,
    value: {lat: 41.3874, lng: 2.1686},
  });
});

test.each([
  [' ', 'required'],
  ['7 Station Street', 'invalid_coordinates'],
  ['-23.55052', 'invalid_coordinates'],
  ['-23,55', 'invalid_coordinates'],
  ['-23.55052, -46.63331, 760', 'invalid_coordinates'],
  ['23.5 S 46.6 N', 'invalid_coordinates'],
  ['-23.5 N 46.6 W', 'invalid_coordinates'],
  [`23°75'S 46°37'W`, 'invalid_coordinates'],
  ['-122.41942, 37.77493', 'coordinates_out_of_range'],
  ['https://maps.app.goo.gl/a1B2c3D4', 'link_without_coordinates'],
])('refuses %j with %s', (text, code) => {
  expect(parseCoordinates(text)).toMatchObject({ok: false, problem: {code}});
});

test('refuses text over the length limit', () => {
  expect(parseCoordinates('1'.repeat(2001))).toMatchObject({
    problem: {code: 'too_long'},
  });
});
