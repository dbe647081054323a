import { FITTED_ZOOM, limitZoom, scaleZoom } from './photoZoom';

const FRAME = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

test('keeps the top left corner in place when zooming on it', () => {
  expect(scaleZoom(FITTED_ZOOM, 2, { x: 0, y: 0 }, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: 400,
  });
});

test.each([
  [0.5, 1],
  [10, 6],
])('a factor of %d gives a scale of %d', (factor, expected) => {
  expect(scaleZoom(FITTED_ZOOM, factor, CENTER, FRAME).scale).toBe(expected);
});

test('stops a drag at the edges of the photo', () => {
  expect(limitZoom({ scale: 2, x: 900, y: -900 }, 0.5, FRAME)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});

test('keeps a long receipt centered while it is narrower than the frame', () => {
  expect(limitZoom({ scale: 2, x: 50, y: 0 }, 0.2, FRAME).x).toBe(0);
});
