import { z } from 'zod';

/** The name of an immutable file in the media directory, such as `<uuid>.jpg`. */
export const mediaIdSchema = z.string().regex(/^[A-Za-z0-9-]+\.(jpg|png|pdf)$/);
