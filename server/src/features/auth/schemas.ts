import { z } from 'zod';

import { createTextSchema, emailSchema } from '../../http/schemas.js';

export const requestCodeSchema = z.object({ email: emailSchema });

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, 'Enter the six-digit code'),
});

export const refreshTokenSchema = z.object({ refreshToken: createTextSchema(200) });

export const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export type TokenPair = z.output<typeof tokenPairSchema>;
