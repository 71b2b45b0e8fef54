import { z } from 'zod';

import { flag, id, instant, metres, name, note, writeSchema } from './fields';

export const newDefectTypeSchema = z.object({ label: name, active: flag.optional() });
export type NewDefectType = z.infer<typeof newDefectTypeSchema>;

export const defectTypeChangeSchema = newDefectTypeSchema.partial();
export type DefectTypeChange = z.infer<typeof defectTypeChangeSchema>;

export const defectTypeSchema = newDefectTypeSchema.required().extend({ id });
export type DefectType = z.infer<typeof defectTypeSchema>;

export const newQualityIssueSchema = writeSchema.extend({
  loomId: id,
  defectTypeId: id,
  metres,
  note: note.optional(),
});
export type NewQualityIssue = z.infer<typeof newQualityIssueSchema>;

export const qualityIssueSchema = newQualityIssueSchema.extend({ note, at: instant, by: id });
export type QualityIssue = z.infer<typeof qualityIssueSchema>;
