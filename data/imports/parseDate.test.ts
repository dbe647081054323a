import { detectDateOrder, parseDate } from './parseDate';

test.each([
  '2024-03-04',
  '2024/3/4',
  '2024.03.04',
  '20240304',
  '03/04/2024',
  '3/4/24',
  '3-4-24',
  'Mar 4, 2024',
  'March 4th, 2024',
  '4-Mar-24',
  '4 March 2024',
  'Monday, March 4, 2024',
  '45355',
])('reads %s as March 4, 2024', text => {
  expect(parseDate(text, 'monthFirst')).toBe('2024-03-04');
});

test.each(['04/03/2024', '4.3.24', '4. 3. 2024'])(
  'reads %s with the day first',
  text => {
    expect(parseDate(text, 'dayFirst')).toBe('2024-03-04');
  },
);

test.each([
  '2023-02-29',
  '2024-13-01',
  '3/4',
  '3/4/024',
  '1/1/1900',
  'Mar 2024',
  'soon',
  '',
])('refuses "%s"', text => {
  expect(parseDate(text, 'monthFirst')).toBeNull();
});

test.each([
  [['03/04/2024', '03/13/2024'], 'monthFirst'],
  [['03/04/2024', '13/03/2024'], 'dayFirst'],
  [['03/03/2024', '2024-03-04'], 'monthFirst'],
  [['13/03/2024', '99/99/2024'], 'dayFirst'],
  [['06/02/17', '21/02/17'], 'dayFirst'],
  [['01/05/24', '01/15/24'], 'monthFirst'],
])('detects the order of %j', (texts, order) => {
  expect(detectDateOrder(texts)).toBe(order);
});

test('asks when no date tells the day from the month', () => {
  expect(detectDateOrder(['03/03/2024', '03/04/2024'])).toEqual({
    kind: 'dateOrder',
    example: '03/04/2024',
    readings: [
      { order: 'monthFirst', date: '2024-03-04' },
      { order: 'dayFirst', date: '2024-04-03' },
    ],
  });
});

test('asks when the dates contradict one another', () => {
  expect(
    detectDateOrder(['13/03/2024', '03/13/2024', '03/04/2024']),
  ).toMatchObject({ example: '03/04/2024' });
});

test('asks whether 24-03-04 starts with the year', () => {
  expect(detectDateOrder(['24-03-04'])).toMatchObject({
    readings: [{ date: '2004-03-24' }, { date: '2024-03-04' }],
  });
});

test('asks about the year when only that order keeps the dates close together', () => {
  expect(detectDateOrder(['24/03/04', '24/03/15'])).toMatchObject({
    readings: [{ date: '2004-03-24' }, { date: '2024-03-04' }],
  });
});
