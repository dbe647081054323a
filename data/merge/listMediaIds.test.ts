import { listMediaIds } from './listMediaIds';

test('finds media ids at any depth', () => {
  const fields = { pdfMediaId: 'a.pdf', lines: [{ mediaId: 'b.jpg' }] };

  expect(listMediaIds(fields)).toEqual(['a.pdf', 'b.jpg']);
});

test('ignores a value that is not a media id', () => {
  expect(listMediaIds({ imageMediaId: '../a.jpg' })).toEqual([]);
});
