import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { advanceRound, startRound } from './roundMachine';
import { awaitedIn, isStalled, openStageOf, stageHoldingBack } from './roundQueries';

const now = '2030-01-01T00:00:00.000Z';
const stage = (id, approverIds, rule = 'everyone', dueAt = null) => ({
  id,
  name: id,
  rule,
  requiresCode: false,
  message: '',
  dueAt,
  approverIds,
});
const decide = (approverId, decision = 'approve', note = '') => ({
  type: 'decide',
  approverId,
  decision,
  note,
  identifiedBy: 'personal_link',
});
const after = (plan, ...commands) =>
  commands.reduce((round, command) => advanceRound(round, command, now).round, startRound(plan, now).round);
const states = (round) => round.stages.map(({ state }) => state);

describe('examples', () => {
  const plan = [stage('boss', ['sam']), stage('client', ['rin', 'kai'])];

  test('stages open in order, and the last approval approves', () => {
    expect(states(after(plan))).toEqual(['open', 'waiting']);
    expect(stageHoldingBack(after(plan)).id).toBe('boss');
    const halfway = after(plan, decide('sam'), decide('rin'));
    expect(awaitedIn(openStageOf(halfway))).toEqual(['kai']);
    expect(stageHoldingBack(halfway)).toBeUndefined();
    expect(after(plan, decide('sam'), decide('rin'), decide('kai')).status).toBe('approved');
  });

  test('refusals name their reason', () => {
    const refusal = (round, command) => advanceRound(round, command, now);
    expect(refusal(after(plan), decide('rin'))).toBe('notAsked');
    expect(refusal(after(plan, decide('sam')), { type: 'withdraw', approverId: 'sam' })).toBe('stageClosed');
    expect(refusal(after(plan, decide('sam'), decide('rin', 'request_changes')), decide('kai'))).toBe(
      'changesRequested',
    );
    expect(refusal(after(plan, decide('sam'), { type: 'stop', status: 'superseded' }), decide('sam'))).toBe(
      'superseded',
    );
    expect(refusal(after(plan), { type: 'skip', stageId: 'client', reason: 'x' })).toBe('stageNotOpen');
  });

  test('revoking the last awaited approver stalls the stage until someone confirms', () => {
    const stalled = after([stage('client', ['rin', 'kai'])], decide('rin'), {
      type: 'replan',
      plan: [stage('client', ['rin'])],
    });
    expect(stalled.status).toBe('pending');
    expect(isStalled(openStageOf(stalled))).toBe(true);
    expect(advanceRound(stalled, decide('rin'), now).round.status).toBe('approved');
  });

  test('a due date from an earlier round is dropped', () => {
    const dated = [
      stage('a', ['x'], 'anyone', '2029-12-31T00:00:00.000Z'),
      stage('b', ['y'], 'anyone', '2030-01-02T00:00:00.000Z'),
    ];
    expect(after(dated).stages.map(({ dueAt }) => dueAt)).toEqual([null, '2030-01-02T00:00:00.000Z']);
  });
});

describe('for any plan and any commands', () => {
  const stageIds = ['a', 'b', 'c'];
  const peopleOf = (id) => [1, 2, 3].map((n) => `${id}${n}`);
  const anyPlan = fc
    .shuffledSubarray(stageIds, { minLength: 1 })
    .chain((ids) =>
      fc.tuple(
        ...ids.map((id) =>
          fc
            .tuple(fc.subarray(peopleOf(id), { minLength: 1 }), fc.constantFrom('everyone', 'anyone'))
            .map(([people, rule]) => stage(id, people, rule)),
        ),
      ),
    );
  const anyone = fc.constantFrom(...stageIds.flatMap(peopleOf));
  const anyCommand = fc.oneof(
    { weight: 40, arbitrary: anyone.map((id) => decide(id)) },
    { weight: 2, arbitrary: anyone.map((id) => decide(id, 'request_changes', 'no')) },
    { weight: 8, arbitrary: anyone.map((approverId) => ({ type: 'withdraw', approverId })) },
    { weight: 8, arbitrary: anyPlan.map((plan) => ({ type: 'replan', plan })) },
    {
      weight: 2,
      arbitrary: fc.constantFrom(...stageIds).map((stageId) => ({ type: 'skip', stageId, reason: 'away' })),
    },
    {
      weight: 1,
      arbitrary: fc.constantFrom('cancelled', 'superseded').map((status) => ({ type: 'stop', status })),
    },
  );

  /** Calls `check` on every accepted step of many random runs. */
  const always = (check) =>
    fc.assert(
      fc.property(anyPlan, fc.array(anyCommand, { maxLength: 60, size: 'max' }), (plan, commands) => {
        let { round, effects: log } = startRound(plan, now);
        for (const command of commands) {
          const step = advanceRound(round, command, now);
          if (typeof step === 'string') continue;
          log = [...log, ...step.effects];
          check({ before: round, command, log, ...step });
          round = step.round;
        }
      }),
      { numRuns: 300 },
    );

  test('stages close in order, and their states agree with the status', () => {
    const shapes = {
      pending: /^((passed|skipped) )*open( waiting)*$/,
      approved: /^((passed|skipped) ?)+$/,
      changes_requested: /^((passed|skipped) )*rejected( waiting)*$/,
      cancelled: /^((passed|skipped) )*stopped( waiting)*$/,
      superseded: /^((passed|skipped) )*stopped( waiting)*$/,
    };
    always(({ round }) => expect(states(round).join(' ')).toMatch(shapes[round.status]));
  });

  test('a passed stage has the approvals that its rule asks for, none of them withdrawn', () =>
    always(({ round, log }) => {
      const lastWord = (id) => log.findLast(({ verdict }) => verdict?.approverId === id);
      const approves = (id) =>
        lastWord(id)?.type === 'decided' && lastWord(id).verdict.decision === 'approve';
      for (const { approverIds, rule } of round.stages.filter(({ state }) => state === 'passed')) {
        const needed = rule === 'anyone' ? 1 : Math.max(1, approverIds.length);
        expect(approverIds.filter(approves).length).toBeGreaterThanOrEqual(needed);
      }
    }));

  test('exactly the people of opened stages have been asked', () =>
    always(({ round, log, effects }) => {
      const asked = (list) => list.flatMap((effect) => (effect.type === 'asked' ? effect.approverIds : []));
      expect(openStageOf(round)?.approverIds ?? []).toEqual(expect.arrayContaining(asked(effects)));
      for (const { approverIds, state } of round.stages) {
        for (const id of approverIds) expect(asked(log).includes(id)).toBe(state !== 'waiting');
      }
    }));

  test('editing the plan never opens, closes or approves anything', () =>
    always(({ before, command, round }) => {
      if (command.type !== 'replan') return;
      const reached = ({ stages }) =>
        stages.filter(({ state }) => state !== 'waiting').map(({ id, state }) => [id, state]);
      expect([round.status, reached(round)]).toEqual([before.status, reached(before)]);
    }));

  test('a command sent twice counts once', () =>
    always(({ command, round }) =>
      expect(advanceRound(round, command, now)).toEqual({ round, effects: [] }),
    ));

  test('a round that has ended never changes', () =>
    always(({ before, round, effects }) => {
      if (before.status !== 'pending') expect({ round, effects }).toEqual({ round: before, effects: [] });
    }));

  test('an open stage with people in it always awaits someone', () =>
    always(({ round }) => {
      const open = openStageOf(round);
      if (open?.approverIds.length) expect(awaitedIn(open)).not.toEqual([]);
    }));
});
