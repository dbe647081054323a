import { z } from 'zod';

/** Values that lost a merge to a concurrent change on another device. */
export const replacedEditSchema = z.object({
  id: z.string(),
  collection: z.string(),
  recordId: z.string(),
  fields: z.record(z.string(), z.unknown()),
  /** Whether the edit lost to a deletion of the whole record. */
  isRecordDeleted: z.boolean(),
  editedAtMs: z.int(),
});
export type ReplacedEdit = z.infer<typeof replacedEditSchema>;
