import { z } from 'zod';

import { amountSchema, dateSchema, idSchema, timeSchema } from '../../http/schemas.js';
import { percentageSchema } from '../attendance/schemas.js';
import { highlightCountsSchema } from '../highlights/schemas.js';

export const adminOverviewSchema = z
  .object({
    defaultWeekday: z.int(),
    defaultTime: timeSchema,
    hasPresident: z.boolean(),
    totals: z
      .object({
        businessClosedInr: amountSchema,
        referralsGivenCount: z.int(),
        oneToOneCount: z.int(),
        attendancePercentage: percentageSchema,
      })
      .describe('The last 30 days, today included.'),
    memberCounts: z.object({
      active: z.int(),
      expiring: z.int(),
      expired: z.int(),
      invited: z.int(),
      pendingApproval: z.int(),
    }),
    highlightCounts: highlightCountsSchema,
    unmarkedMeeting: z
      .object({ id: idSchema, date: dateSchema, hasAttendance: z.boolean(), unmarkedCount: z.int() })
      .nullable()
      .describe('The latest meeting, while a member has no mark there.'),
    deletionRequests: z.object({ openCount: z.int(), nextDueOn: dateSchema.nullable() }),
  })
  .meta({ id: 'AdminOverview' });

export type AdminOverview = z.output<typeof adminOverviewSchema>;
