import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { QueryState } from '@components/QueryState';
import { Screen } from '@components/Screen';
import type { Version } from '@core/api/projects.routes';
import type { SuggestionBoard } from '@core/api/suggestions.routes';
import { useOnline } from '@data/connectivity';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { NewVersionOffer } from '@features/sharing/NewVersionOffer';
import { ChangePlayer, type Showing } from './ChangePlayer';
import { GenerateBar } from './GenerateBar';
import { SuggestionList } from './SuggestionList';
import { isReadyToApply, useApply, useBoard } from './useSuggestions';

interface Props {
  projectId: string;
  /** A comment was tapped; the time is the newest version's. */
  onSeek?: (timeMs: number, commentId: string) => void;
  onApplied?: (version: Version) => void;
  /** A player beside the panel. Without one, previews fill the screen. */
  stage?: { showing: Showing; show: (showing: Showing) => void };
}

function LoadedPanel({ projectId, onSeek, onApplied, stage, board }: Props & { board: SuggestionBoard }) {
  const { t } = useTranslation(['suggestions', 'common']);
  const styles = useStyles();
  const online = useOnline();
  const [fullScreen, setFullScreen] = useState<Showing>();
  const [applied, setApplied] = useState<Version>();
  const { apply, busy } = useApply(projectId, board, (version) => {
    setApplied(version);
    onApplied?.(version);
  });
  const show = stage?.show ?? setFullScreen;
  const count = board.items.filter(isReadyToApply).length;
  const blocked = count === 0 || !online;
  const close = () => setFullScreen(undefined);

  return (
    <View style={styles.fill}>
      {applied && (
        <NewVersionOffer projectId={projectId} versionId={applied.id} versionNumber={applied.number} />
      )}
      <SuggestionList
        board={board}
        header={<GenerateBar projectId={projectId} board={board} />}
        selectedId={stage && 'cardId' in stage.showing ? stage.showing.cardId : undefined}
        onPlay={({ id }) => show({ cardId: id })}
        onComment={({ id, shown: { timeMs } }) => (onSeek ? onSeek(timeMs, id) : show({ timeMs }))}
      />
      {board.items.some(({ status }) => status !== 'rejected') && (
        <View style={styles.footer}>
          <Button
            label={t('preview')}
            icon="play-outline"
            variant="secondary"
            disabled={blocked}
            onPress={() => show({ approved: true })}
          />
          <Button
            label={count > 0 ? t('applyCount', { count }) : t('apply')}
            busy={busy}
            disabled={blocked}
            style={styles.fill}
            onPress={() => void apply()}
          />
        </View>
      )}
      {fullScreen && (
        <Modal
          aria-label={t('preview')}
          onRequestClose={close}
          supportedOrientations={['portrait', 'landscape']}
        >
          <Screen
            title={t('preview')}
            scroll={false}
            fullWidth
            actions={<IconButton icon="close" label={t('common:close')} onPress={close} />}
          >
            <ChangePlayer projectId={projectId} board={board} showing={fullScreen} />
          </Screen>
        </Modal>
      )}
    </View>
  );
}

/** Generates, decides on and applies a project's suggestions. It fills a flex parent, and scrolls by itself. */
export function SuggestionsPanel(props: Props) {
  return (
    <QueryState query={useBoard(props.projectId)}>
      {(board) => <LoadedPanel {...props} board={board} />}
    </QueryState>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
