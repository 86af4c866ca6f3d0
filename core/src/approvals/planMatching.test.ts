import fc from 'fast-check';
import { expect, test } from 'vitest';
import { continuedStageIds, continuesApprover, planProblems } from './planMatching';

const guest = (name, email = null) => ({ name, email, userId: null });

test.each([
  [guest('Rin'), guest('ＲＩＮ'), true],
  [guest('Rin'), guest('Rin', 'rin@example.com'), true],
  [guest('Rin', 'rin@example.com'), guest('Rin', 'other@example.com'), false],
  [guest('Rin', 'rin@example.com'), guest('Rin'), false],
  [guest('Rin', 'desk@example.com'), guest('Kai', 'desk@example.com'), false],
  [guest('Rin'), { ...guest('Rin'), userId: 'u' }, false],
  [{ ...guest('Rin'), userId: 'u' }, { ...guest('Rin Sato'), userId: 'u' }, true],
])('%j continued by %j: %s', (stored, sent, expected) =>
  expect(continuesApprover(stored, sent)).toBe(expected),
);

const stage = (id, name, ...people) => ({ id, name, approvers: people.map((person) => guest(person)) });

test('a stage continues by id or by name, but not under a new name with new people', () => {
  const stored = [stage('1', 'Client', 'Rin'), stage('2', 'Legal', 'Lee'), stage('3', 'Supervisor', 'Sam')];
  const sent = [
    stage(undefined, 'Client', 'Kai'),
    stage('1', 'Agency', 'Rin'),
    stage(undefined, 'legal', 'Mo'),
    stage('3', 'Buyer', 'Ana'),
  ];
  expect(continuedStageIds(stored, sent)).toEqual([undefined, '1', '2', undefined]);
});

test('no stored stage is continued twice, and no foreign id is taken', () => {
  const stored = ['a', 'b', 'c'].map((id) => stage(id, id, id));
  const letter = fc.constantFrom('a', 'b', 'c', 'x');
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.option(letter, { nil: undefined }), letter, letter)), (sent) => {
      const ids = continuedStageIds(
        stored,
        sent.map((parts) => stage(...parts)),
      ).filter(Boolean);
      expect(new Set(ids).size).toBe(ids.length);
      expect(ids).not.toContain('x');
    }),
  );
});

test('problems point at their field', () => {
  const problems = planProblems([
    {
      name: 'Client',
      requiresCode: false,
      approvers: [guest('Rin', 'a@example.com'), guest('Rin', 'b@example.com'), guest('rin')],
    },
    { name: 'client', requiresCode: true, approvers: [guest('Kai')] },
  ]);
  expect(problems.map(({ code, field }) => [code, field])).toEqual([
    ['duplicateApprover', 'stages.0.approvers.2.name'],
    ['duplicateStage', 'stages.1.name'],
    ['codeNeedsEmail', 'stages.1.approvers.0.email'],
  ]);
});
