import { useState } from 'react';
import type { Decision } from '@core/approvals/options';
import type { RoundApproverView, RoundView } from '@core/approvals/round.schema';
import { useApiList, useApiMutation } from '@features/api/hooks';
import { DecisionButtons } from '@features/approvals/DecisionButtons';
import { DecisionDialog } from '@features/approvals/DecisionDialog';

/** A team member's decision, made with their account. Key it by round, so that a yes never moves to another. */
export function MemberDecision({ round, approver }: { round: RoundView; approver: RoundApproverView }) {
  const params = { id: round.versionId };
  const [{ decision, visible }, setQuestion] = useState<{ decision: Decision; visible: boolean }>({
    decision: 'approve',
    visible: false,
  });
  const [notes, setNotes] = useState({ approve: '', request_changes: '' });
  const note = notes[decision];
  const close = () => setQuestion({ decision, visible: false });
  const deciding = useApiMutation('POST /versions/:id/decisions', { silent: true, onSuccess: close });
  const comments =
    useApiList('GET /versions/:id/comments', { params, query: { include: 'earlier' } }).data ?? [];
  const own = comments.filter(({ authorUserId, deleted }) => authorUserId === approver.userId && !deleted);

  return (
    <>
      <DecisionButtons
        onChoose={(chosen) => {
          deciding.reset();
          setQuestion({ decision: chosen, visible: true });
        }}
      />
      <DecisionDialog
        visible={visible}
        action={decision}
        request={{
          approverName: approver.name,
          versionNumber: round.versionNumber,
          hasCommented: own.some(({ versionId }) => versionId === round.versionId),
          openComments: own.filter(({ parentId, resolved }) => !parentId && !resolved),
        }}
        busy={deciding.isPending}
        error={deciding.error}
        note={note}
        onNoteChange={(typed) => setNotes({ ...notes, [decision]: typed })}
        onSubmit={() => deciding.mutate({ params, body: { approverId: approver.id, decision, note } })}
        onClose={close}
      />
    </>
  );
}
