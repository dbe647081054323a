import { parseCoordinates } from './coordinates';

test.each([
  '34.05, -118.24',
  '34.05,-118.24',
  ' (34.05 −118.24) ',
  '34,05; -118,24',
  '34,05, -118,24',
  '34.05° N, 118.24° w',
])('reads "%s"', text => {
  expect(parseCoordinates(text)).toEqual({
    latitude: 34.05,
    longitude: -118.24,
  });
});

test.each(['', '34.05', '34,05', '-118.24, 34.05', '400 Sample Avenue'])(
  'refuses "%s"',
  text => {
    expect(parseCoordinates(text)).toBeNull();
  },
);
