import type { SentApprover, SentStage } from './plan.schema';

type Person = Pick<SentApprover, 'name' | 'email' | 'userId'>;

const nameKey = (name: string) => name.normalize('NFKC').toLowerCase();

export const isSameName = (a: string, b: string): boolean => nameKey(a) === nameKey(b);

/** Whether two entries of one stage would be one person. */
function isSamePerson(a: Person, b: Person): boolean {
  if (a.userId && b.userId) return a.userId === b.userId;
  if (a.email && b.email) return a.email === b.email;
  return isSameName(a.name, b.name);
}

/**
 * Whether `sent` may keep the link and the decisions of `stored`. A guest may gain an address; any other
 * change makes a new approver, so that nobody inherits what someone else was sent or said.
 */
export function continuesApprover(stored: Person, sent: Person): boolean {
  if (stored.userId || sent.userId) return stored.userId === sent.userId;
  return isSameName(stored.name, sent.name) && (stored.email === null || stored.email === sent.email);
}

/** For each sent stage, the id of the stored stage that it continues: by id, or else by name. */
export function continuedStageIds(
  stored: { id: string; name: string }[],
  sent: Pick<SentStage, 'id' | 'name'>[],
): (string | undefined)[] {
  const free = new Map(stored.map(({ id, name }) => [id, name]));
  const claim = (id: string | undefined) => (id !== undefined && free.delete(id) ? id : undefined);
  const byId = sent.map(({ id }) => claim(id));
  return sent.map(
    ({ name }, index) => byId[index] ?? claim([...free].find(([, other]) => isSameName(other, name))?.[0]),
  );
}

export interface PlanProblem {
  code: 'duplicateStage' | 'duplicateApprover' | 'codeNeedsEmail';
  /** The field at fault, as a path joined with dots. */
  field: string;
  stage: string;
  name?: string;
}

/** What makes a plan unusable although each of its fields is valid. */
export function planProblems(
  stages: { name: string; requiresCode: boolean; approvers: Person[] }[],
): PlanProblem[] {
  return stages.flatMap(({ name: stage, requiresCode, approvers }, s) => {
    const problems: PlanProblem[] = [];
    if (stages.slice(0, s).some(({ name }) => isSameName(name, stage))) {
      problems.push({ code: 'duplicateStage', field: `stages.${s}.name`, stage });
    }
    approvers.forEach((person, a) => {
      const path = `stages.${s}.approvers.${a}`;
      if (approvers.slice(0, a).some((other) => isSamePerson(other, person))) {
        problems.push({ code: 'duplicateApprover', field: `${path}.name`, stage, name: person.name });
      }
      if (requiresCode && !person.email && !person.userId) {
        problems.push({ code: 'codeNeedsEmail', field: `${path}.email`, stage, name: person.name });
      }
    });
    return problems;
  });
}
