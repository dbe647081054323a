import type { Flow } from '../types';

export const flows: Flow[] = [
  {
    name: 'startup',
    data: 'fresh',
    fault: 'migration',
    run: (_page, capture) => capture('recovery'),
  },
  {
    name: 'startup-rebuild',
    data: 'fresh',
    fault: 'rebuild',
    run: (_page, capture) => capture('progress'),
  },
];
