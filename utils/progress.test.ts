import { mapInSlices } from './progress';

function blockFor(durationMs: number): void {
  const endMs = performance.now() + durationMs;
  while (performance.now() < endMs);
}

test('lets a timer run between items that exceed a slice', async () => {
  const events: string[] = [];
  setTimeout(() => events.push('timer'));

  await mapInSlices(['first', 'second'], name => {
    blockFor(20);
    events.push(name);
  });

  expect(events).toEqual(['first', 'timer', 'second']);
});

test('reports the completed fraction after each slice', async () => {
  const fractions: number[] = [];

  await mapInSlices([20, 20], blockFor, fraction => fractions.push(fraction));

  expect(fractions).toEqual([0.5, 1]);
});
