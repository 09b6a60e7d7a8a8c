import {parseCoordinates} from '../parseCoordinates';

test.each([
  '-23.55052, -46.63331',
  '-23.55052,-46.63331',
  ' -23.55052 -46.63331\n',
  '−23.55052, −46.63331',
  '(-23,55052, -46,63331)',
  '-23,55052; -46,63331',
  '-23.55052°, -46.63331°',
])('parses %j', text => {
  expect(parseCoordinates(text)).toEqual({lat: -23.55052, lng: -46.63331});
});

test.each(['', '-23,55052', '91.0, 10.0', '23.5 S, 46.6 W', '18 Mill Lane'])(
  'rejects %j',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
