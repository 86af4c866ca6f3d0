import type { ProjectEvent } from '@core/api/events';
import type { RoundEffect } from '@core/approvals/round.types';
import type { Database } from '../data/database';
import type { HistoryRow, RoundRow } from '../data/schema/approvals';
import { putVersionOnLink } from '../review/links';
import type { Services } from '../services';
import { mailApprovers } from './approverMail';
import { inRound, record, type Actor } from './history';
import { peopleAmong, type Approvals } from './records';
import { scheduleReminders } from './reminders';

/** One person's change to a project's approvals, under its lock. */
export interface Change {
  services: Services;
  tx: Database;
  approvals: Approvals;
  actor: Actor;
  /** What a guest called themselves on the Review page, where that is not the approver's name. */
  enteredName?: string;
}

/** Records, mails and announces one thing that the state machine did. `round` is as it stands afterwards. */
export async function carryOut(change: Change, round: RoundRow, effect: RoundEffect): Promise<void> {
  const { services, tx, approvals, actor, enteredName: detail } = change;
  const { projectId, versionId, versionNumber } = round;
  const stageName = 'stage' in effect ? effect.stage.name : null;
  const write = (kind: HistoryRow['kind'], fields: Partial<HistoryRow> = {}) =>
    record(tx, { kind, ...inRound(round), stageName, ...fields });
  const announce = (type: ProjectEvent['type'], fields: Partial<ProjectEvent> = {}) =>
    services.events.publish(tx, { type, projectId, versionId, versionNumber, ...actor, ...fields });

  switch (effect.type) {
    case 'stage_opened': {
      const isFirst = effect.stage.id === round.stages[0]?.id;
      if (isFirst) await write('round_started', { ...actor, stageName: null });
      await write('stage_opened', { note: effect.stage.message });
      await scheduleReminders(services, tx, round, effect.stage);
      return announce(isFirst ? 'approval.requested' : 'approval.stage_opened', { text: effect.stage.name });
    }
    case 'asked': {
      const people = peopleAmong(approvals, effect.approverIds);
      for (const { linkId } of people) await putVersionOnLink(services, tx, linkId, versionId);
      return mailApprovers(services, tx, 'request', round, people);
    }
    case 'due_changed':
      return scheduleReminders(services, tx, round, effect.stage);
    case 'decided': {
      const { decision, note, approverId, identifiedBy } = effect.verdict;
      const kind = decision === 'approve' ? 'approved' : 'changes_requested';
      await write(kind, { ...actor, note, approverId, identifiedBy, detail });
      await announce('approval.decided', { decision, text: note });
      if (decision === 'request_changes') await announce('approval.changes_requested', { text: note });
      return;
    }
    case 'withdrawn':
      await write('decision_withdrawn', { ...actor, approverId: effect.verdict.approverId, detail });
      return;
    case 'stage_passed':
      await write('stage_passed');
      return;
    case 'stage_skipped':
      await write('stage_skipped', { ...actor, note: effect.stage.skipReason ?? '' });
      return;
    case 'round_ended':
      // The decision that asked for changes already says so.
      if (effect.status === 'changes_requested') return;
      await write(`round_${effect.status}`, effect.status === 'approved' ? {} : actor);
      if (effect.status !== 'approved') return;
      if (approvals.plan?.allowDownload) {
        const lastStage = peopleAmong(approvals, round.stages.at(-1)?.approverIds ?? []);
        await mailApprovers(services, tx, 'approved', round, lastStage);
      }
      return announce('approval.approved');
  }
}
