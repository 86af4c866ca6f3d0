import { z } from 'zod';
import { emailAddress, personName, timestamp, typedLine, typedText, uuid } from '../fields';
import { approvalLimits, stageRules } from './options';

export const sentApproverSchema = z.object({
  name: personName,
  email: z
    .union([z.string().trim().length(0), emailAddress])
    .nullish()
    .transform((email) => email || null),
  userId: uuid.nullish().describe("A member of the project; their account's name and address are used"),
});
export type SentApprover = z.output<typeof sentApproverSchema>;

const sentStageSchema = z.object({
  id: uuid.optional().describe('Without it, a stage continues the stored stage of the same name'),
  name: typedLine(1, approvalLimits.stageNameLength),
  rule: z.enum(stageRules).default('everyone'),
  requiresCode: z.boolean().default(false).describe('Approvers must enter a mailed code before deciding'),
  message: typedText(0, approvalLimits.messageLength).default(''),
  dueAt: z.iso
    .datetime({ offset: true })
    .nullish()
    .transform((text) => (text ? new Date(text).toISOString() : null)),
  approvers: z.array(sentApproverSchema).min(1).max(approvalLimits.approversPerStage),
});
export type SentStage = z.output<typeof sentStageSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}

export const timeZoneName = z.string().max(64).refine(isTimeZone);

export const sentPlanSchema = z.object({
  stages: z.array(sentStageSchema).min(1).max(approvalLimits.stages),
  allowDownload: z.boolean().default(false).describe('Approvers may download a version once it is approved'),
  timeZone: timeZoneName.default('UTC').describe('The IANA zone in which mails state due dates'),
});
export type SentPlan = z.output<typeof sentPlanSchema>;

export const personSchema = z.object({
  name: z.string(),
  email: z.string().nullable(),
  userId: uuid.nullable(),
});

export const stageSettingsSchema = z.object({
  name: z.string(),
  rule: z.enum(stageRules),
  requiresCode: z.boolean(),
  message: z.string(),
});

export const planSchema = z.object({
  stages: z.array(
    stageSettingsSchema.extend({
      id: uuid,
      dueAt: timestamp.nullable(),
      approvers: z.array(personSchema.extend({ id: uuid, url: z.string() })),
    }),
  ),
  allowDownload: z.boolean(),
});
export type Plan = z.input<typeof planSchema>;
