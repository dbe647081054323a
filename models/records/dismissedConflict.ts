import { z } from 'zod';

/** A sync conflict that the user has accepted. The id derives from the conflict. */
export const dismissedConflictSchema = z.object({
  id: z.string(),
  dismissedAtMs: z.int(),
});
