const noticeMs = 24 * 60 * 60_000;

export type ReminderKind = 'due_soon' | 'overdue';

/** The reminders that still lie ahead: one a day before the due date, and one as it passes. */
export function remindersFor(dueAt: string | null, now: Date): { kind: ReminderKind; at: Date }[] {
  if (!dueAt) return [];
  const due = Date.parse(dueAt);
  const reminders = [
    { kind: 'due_soon', at: new Date(due - noticeMs) },
    { kind: 'overdue', at: new Date(due) },
  ] as const;
  return reminders.filter(({ at }) => at > now);
}
