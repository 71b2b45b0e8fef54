import { z } from 'zod';

import { auditSchema, replaces } from './corrections';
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
  replaces,
});
export type NewQualityIssue = z.infer<typeof newQualityIssueSchema>;

export const qualityIssueSchema = newQualityIssueSchema
  .omit({ replaces: true })
  .extend({ ...auditSchema.shape, note, at: instant, by: id, defectLabel: name });
export type QualityIssue = z.infer<typeof qualityIssueSchema>;
