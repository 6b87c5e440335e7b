import { z } from 'zod';

export const MAX_PASTE_LENGTH = 10_000;

export const pasteSchema = z.object({
  text: z
    .string('Nothing to paste')
    .max(MAX_PASTE_LENGTH, 'That’s too much text. Copy just the address and try again.'),
});
