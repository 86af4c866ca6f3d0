import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import type { Decision } from '@core/approvals/options';
import type { ApprovalRequest } from '@core/approvals/round.schema';
import { limits } from '@core/limits';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { radius, space } from '@design/tokens';
import { errorMessage, type ApiError } from '@features/api/ApiError';

export type DecisionAction = Decision | 'withdraw';

/** What is written or drawn in the input bar, and not yet sent. */
export interface Unsent {
  texts: string[];
  hasWordlessDrawing: boolean;
}

interface Props {
  visible: boolean;
  action: DecisionAction;
  request: Pick<ApprovalRequest, 'approverName' | 'versionNumber' | 'hasCommented' | 'openComments'>;
  unsent?: Unsent;
  busy: boolean;
  disabled?: boolean;
  error: ApiError | null;
  /** The mailed-code step, where the stage has one. */
  children?: ReactNode;
  note: string;
  onNoteChange: (note: string) => void;
  onSubmit: () => void;
  onClose: () => void;
}

const submitVariants = { approve: 'success', request_changes: 'primary', withdraw: 'danger' } as const;

/** The caller holds the note, which survives Cancel so that its writer can look at the video again. */
export function DecisionDialog({
  visible,
  action,
  request,
  unsent,
  busy,
  disabled,
  error,
  children,
  note,
  onNoteChange,
  onSubmit,
  onClose,
}: Props) {
  const { t } = useTranslation('decision');
  const styles = useStyles();
  const { approverName, versionNumber: number, openComments } = request;
  const unsentTexts = unsent?.texts ?? [];
  const hasCommented = request.hasCommented || unsentTexts.length > 0;
  const wantsChanges = action === 'request_changes';

  return (
    <Dialog
      visible={visible}
      keepOpen
      title={t(`title.${action}`, { number })}
      message={t('onRecord', { name: approverName })}
      onClose={onClose}
      cancellable
      buttons={[
        <Button
          key="submit"
          variant={submitVariants[action]}
          label={t(`submit.${action}`, { number })}
          busy={busy}
          disabled={disabled}
          onPress={onSubmit}
          style={styles.submit}
        />,
      ]}
    >
      {error && error.field !== 'note' && error.field !== 'code' && (
        <Banner tone="danger" message={errorMessage(error)} />
      )}
      {action === 'approve' && openComments.length > 0 && (
        <View style={styles.openComments}>
          <Text variant="label">{t('stillOpen', { count: openComments.length })}</Text>
          {openComments.map(({ id, timeMs, text }) => (
            <Text key={id} numberOfLines={2}>
              {`${formatTimecode(timeMs)}  ${text}`}
            </Text>
          ))}
        </View>
      )}
      {unsentTexts.length > 0 && (
        <View style={styles.openComments}>
          <Text variant="label">{t('unsent')}</Text>
          {unsentTexts.map((text, index) => (
            <Text key={index} numberOfLines={2}>
              {text}
            </Text>
          ))}
        </View>
      )}
      {unsent?.hasWordlessDrawing && <Banner tone="warning" message={t('wordlessDrawing')} />}
      {action !== 'withdraw' && (
        <TextField
          multiline
          autoFocus={wantsChanges && !hasCommented}
          label={t(wantsChanges && !hasCommented ? 'whatToChange' : 'note')}
          hint={wantsChanges && request.hasCommented ? t('commentsGoAlong') : undefined}
          error={error?.field === 'note' && !note.trim() ? error.message : undefined}
          maxLength={limits.noteLength}
          value={note}
          onChangeText={onNoteChange}
        />
      )}
      {children}
    </Dialog>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  openComments: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.base,
    backgroundColor: colors.warningTint,
  },
  submit: { paddingHorizontal: space.xs },
}));
