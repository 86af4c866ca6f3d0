import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionChips } from '@components/OptionChips';
import { QueryState } from '@components/QueryState';
import type { Suggestion, SuggestionBoard } from '@core/api/suggestions.routes';
import { themedStyles } from '@design/theme';
import { space } from '@design/tokens';
import { useApi } from '@features/api/hooks';
import { StreamPlayer } from '@features/player/StreamPlayer';
import { usePlayback } from '@features/player/usePlayback';
import { isReadyToApply } from './useSuggestions';

/** What to play: one card's change, every approved change, or a moment of the video as it is. */
export type Showing = { cardId: string } | { approved: true } | { timeMs: number };

const leadInMs = 1000;

function Player({
  source,
  fromMs,
  autoPlay,
}: {
  source: Parameters<typeof StreamPlayer>[0]['source'];
  fromMs: number;
  autoPlay: boolean;
}) {
  const styles = useStyles();
  const playback = usePlayback();
  useEffect(() => {
    playback.seek(fromMs);
    if (autoPlay) playback.play();
  }, [playback, fromMs, autoPlay]);
  return <StreamPlayer playback={playback} source={source} style={styles.fill} />;
}

interface Props {
  projectId: string;
  board: SuggestionBoard;
  showing: Showing;
}

/** Plays a change before it is saved, and the video as it is for comparison. */
export function ChangePlayer({ projectId, board, showing }: Props) {
  const { t } = useTranslation('suggestions');
  const styles = useStyles();
  const [before, setBefore] = useState<Showing>();
  const showsApproved = 'approved' in showing && board.items.some(isReadyToApply);
  const approved = useApi(
    'GET /projects/:id/suggestions/preview',
    { params: { id: projectId } },
    { enabled: showsApproved, gcTime: 0 },
  );
  const card: Suggestion | undefined = board.items.find(
    ({ id }) => 'cardId' in showing && id === showing.cardId,
  );
  const after = showsApproved ? approved.data : card?.preview;
  const { ratio, fps, streamUrl, durationMs, posterUrl } = board.video;
  const stream = after && before !== showing ? after : { streamUrl, durationMs, posterUrl };
  const fromMs = 'timeMs' in showing ? showing.timeMs : Math.max(0, (card?.preview?.timeMs ?? 0) - leadInMs);

  if (showsApproved && !after) return <QueryState query={approved}>{() => null}</QueryState>;
  return (
    <View style={styles.fill}>
      <Player
        key={stream.streamUrl}
        source={{ ...stream, ratio, fps }}
        fromMs={fromMs}
        autoPlay={Boolean(after)}
      />
      {after && (
        <View style={styles.choice}>
          <OptionChips
            label={card?.summary ?? t('allApproved')}
            value={before === showing ? 'before' : 'after'}
            options={(['before', 'after'] as const).map((value) => ({ value, label: t(`frames.${value}`) }))}
            onChange={(value) => setBefore(value === 'before' ? showing : undefined)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  fill: { flex: 1 },
  choice: { paddingVertical: space.sm, paddingHorizontal: space.lg },
}));
