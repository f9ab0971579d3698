import * as v from 'valibot';

import { descriptionSchema } from '../../domain/textSchemas';

export const REPORT_REASONS = ['spam', 'harassment', 'nudity', 'dangerous', 'other'] as const;

export const reportFormSchema = v.object({
  reason: v.picklist(REPORT_REASONS, 'Choose a reason.'),
  details: descriptionSchema,
});

export type ReportValues = v.InferOutput<typeof reportFormSchema>;
