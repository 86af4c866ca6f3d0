import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { Text } from '@components/Text';
import type { ApprovalRequest } from '@core/approvals/round.schema';
import { opacity, size, space } from '@design/tokens';
import { DecisionButtons } from './DecisionButtons';
import type { DecisionAction } from './DecisionDialog';
import { formatDayAndTime, isOverdue } from './formatDue';
import type { PersonalLink } from './linkCall';
import { useApprovedFile } from './useApprovedFile';

interface Props {
  link: PersonalLink;
  request: ApprovalRequest;
  /** The version on screen. */
  versionId: string;
  compact?: boolean;
  onShow: () => void;
  onAsk: (action: DecisionAction) => void;
}

/** The two buttons while the approver's decision is wanted, and otherwise what became of the request. */
export function RequestState({ link, request, versionId, compact, onShow, onAsk }: Props) {
  const { t } = useTranslation('decision');
  const { state, verdict, versionNumber: number, isAwaited, canDownload, approvedVersion } = request;
  const download = useApprovedFile(link, request);
  const done = { tone: 'success', icon: 'checkmark-circle' } as const;
  const approved = approvedVersion && (
    <Banner
      {...done}
      message={t('state.approved', { number: approvedVersion.number })}
      action={canDownload ? download : undefined}
    />
  );

  if (state === 'approved' || approvedVersion?.id === versionId) return approved;
  if (isAwaited && request.versionId !== versionId) {
    return <Banner message={t('otherVersion', { number })} action={{ label: t('show'), onPress: onShow }} />;
  }
  if (isAwaited) {
    return (
      <View style={compact && styles.row}>
        <Brief request={request} />
        <DecisionButtons compact={compact} onChoose={onAsk} />
      </View>
    );
  }
  switch (state) {
    case 'open': {
      const withdraw = { label: t('withdraw'), onPress: () => onAsk('withdraw') };
      return <Banner {...done} message={t('state.open', { number })} action={withdraw} />;
    }
    case 'passed':
      return <Banner {...done} message={t(verdict ? 'state.passedByYou' : 'state.passed', { number })} />;
    default: {
      const key = verdict?.decision === 'request_changes' ? 'changesByYou' : state;
      return (
        (state === 'cancelled' && approved) || (
          <Banner tone="neutral" icon="time-outline" message={t(`state.${key}`, { number })} />
        )
      );
    }
  }
}

/** The due date and the editor's message, which opens in full on a tap. */
function Brief({ request: { dueAt, message, verdict } }: { request: ApprovalRequest }) {
  const { t } = useTranslation(['decision', 'common']);
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const heading = verdict ? t('confirmAgain') : dueAt && t('due', { date: formatDayAndTime(dueAt) });
  const headingLine = !!heading && (
    <Text variant="caption" color={dueAt && isOverdue(dueAt) ? 'danger' : 'muted'} style={styles.heading}>
      {heading}
    </Text>
  );
  if (!message) return headingLine && <View style={styles.alone}>{headingLine}</View>;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        style={({ pressed }) => [styles.brief, pressed && styles.pressed]}
      >
        {headingLine}
        <Text variant="caption" numberOfLines={heading ? 1 : 2}>
          {message}
        </Text>
      </Pressable>
      <Dialog
        visible={isOpen}
        title={t('message')}
        onClose={close}
        buttons={[<Button key="close" variant="secondary" label={t('common:close')} onPress={close} />]}
      >
        <Text selectable>{message}</Text>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  brief: { flexShrink: 1, minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.xs },
  alone: { flexShrink: 1, padding: space.xs },
  heading: { fontWeight: '600' },
  pressed: { opacity: opacity.pressed },
});
