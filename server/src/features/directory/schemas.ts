import { z } from 'zod';

import { memberSchema } from '../members/schemas.js';

export const memberOptionsSchema = z
  .object({
    recent: z.array(memberSchema).describe('The members whom the caller last logged a record with, newest first.'),
    chapter: z
      .array(memberSchema)
      .describe('The caller’s whole chapter by name, invited and expired members included.'),
  })
  .meta({ id: 'MemberOptions' });

export type MemberOptions = z.output<typeof memberOptionsSchema>;
