import { z } from 'zod';
import { createOptionalTextSchema, createTextSchema, idSchema } from '../../http/schemas.ts';

const targetTypeSchema = z
  .enum(['job', 'user', 'message', 'rating'])
  .meta({ id: 'ReportTargetType' });

export const reportInputSchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: idSchema,
    reason: z
      .enum(['not_paid', 'scam', 'unsafe', 'harassment', 'other'])
      .meta({ id: 'ReportReason' }),
    details: createOptionalTextSchema(createTextSchema(0, 1000)),
  })
  .meta({ id: 'ReportInput' });
export type ReportInput = z.output<typeof reportInputSchema>;

export const reportReceiptSchema = z.object({ id: z.string() });

export const blockParamsSchema = z.object({ userId: idSchema });
