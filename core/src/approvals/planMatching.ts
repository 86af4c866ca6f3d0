interface Person {
  name: string | null;
  email: string | null;
  userId?: string | null;
}

interface Stage {
  id?: string;
  name: string;
  approvers: Person[];
}

const nameKey = (name: string | null) => name?.normalize('NFKC').toLowerCase();

const isSameName = (a: string | null, b: string | null) => nameKey(a) === nameKey(b);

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

/**
 * For each sent stage, the id of the stored stage that it continues: by id, or else by name. One with a new
 * name and all new people is a new stage whatever its id, since a stage's approvers share their comments.
 */
export function continuedStageIds(stored: (Stage & { id: string })[], sent: Stage[]): (string | undefined)[] {
  const free = new Set(stored);
  function claim(matches: (candidate: Stage) => boolean) {
    const match = [...free].find(matches);
    if (match) free.delete(match);
    return match?.id;
  }
  const sharesPeople = (a: Stage, b: Stage) =>
    a.approvers.some((person) => b.approvers.some((other) => continuesApprover(person, other)));
  const byId = sent.map((stage) => claim((old) => old.id === stage.id && sharesPeople(old, stage)));
  return sent.map((stage, index) => byId[index] ?? claim((old) => isSameName(old.name, stage.name)));
}

interface PlanProblem {
  code: 'duplicateStage' | 'duplicateApprover' | 'codeNeedsEmail';
  /** The field at fault, as a path joined with dots. */
  field: string;
  stage: string;
  name?: string | null;
}

/** What makes a plan unusable although each of its fields is valid. */
export function planProblems(stages: (Stage & { requiresCode: boolean })[]): PlanProblem[] {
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
