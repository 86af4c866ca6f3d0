import type { Plan } from './plan.schema';

type StoredStage = Plan['stages'][number];

export interface DraftApprover {
  name: string;
  email: string;
  userId: string | null;
}

/** A stage as it is being typed. */
export interface DraftStage extends Omit<StoredStage, 'id' | 'approvers'> {
  id?: string;
  approvers: DraftApprover[];
}

export const blankApprover: DraftApprover = { name: '', email: '', userId: null };

export const isBlankApprover = ({ name, email }: DraftApprover): boolean => !name.trim() && !email.trim();

export const blankStage = (name: string): DraftStage => ({
  name,
  rule: 'everyone',
  requiresCode: false,
  message: '',
  dueAt: null,
  approvers: [blankApprover],
});

type SourceStage = Omit<DraftStage, 'approvers' | 'dueAt'> & {
  dueAt?: string | null;
  approvers: { name: string; email: string | null; userId: string | null }[];
};

export function draftOfStage({ approvers, dueAt = null, ...settings }: SourceStage): DraftStage {
  const people = approvers.map(({ name, email, userId }) => ({ name, email: email ?? '', userId }));
  return { ...settings, dueAt, approvers: people.length > 0 ? people : [blankApprover] };
}

/** Gives the stages these names, keeping what was typed into any stage that has one of them. */
export const withStagesNamed = (stages: DraftStage[], names: string[]): DraftStage[] =>
  names.map((name) => stages.find((stage) => stage.name === name) ?? blankStage(name));

/** Drops the rows that were added and left empty, but never a stage's last row. */
export const withoutBlankRows = (stages: DraftStage[]): DraftStage[] =>
  stages.map((stage) => {
    const filled = stage.approvers.filter((approver) => !isBlankApprover(approver));
    return { ...stage, approvers: filled.length > 0 ? filled : [blankApprover] };
  });

/** A stage that the draft puts ahead of one which the round has reached already, so that it cannot come first. */
export function stageTooLate(
  stages: DraftStage[],
  round: { id: string; state: string }[],
): DraftStage | undefined {
  const isReached = (stage: DraftStage) =>
    round.some(({ id, state }) => id === stage.id && state !== 'waiting');
  return stages.find((stage, index) => !isReached(stage) && stages.slice(index).some(isReached));
}
