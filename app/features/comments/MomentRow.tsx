import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { IconButton } from '@components/IconButton';
import { formatTimecode } from '@core/timeline/timecode';
import { space } from '@design/tokens';
import { usePlaybackValue } from '@features/player/usePlayback';
import type { Moment } from './composerStore';
import { MomentDialog } from './MomentDialog';
import { momentLabel } from './momentLabel';
import type { Composer } from './useComposer';

/** The time of the comment being written. Once the playhead has left it, it offers to move there or to end there. */
export function MomentRow({ composer, moment }: { composer: Composer; moment: Moment }) {
  const { t } = useTranslation(['review', 'common']);
  const { playback } = composer;
  const [typing, setTyping] = useState(false);
  const isOnScreen = moment.versionId === composer.versionId;
  const time = usePlaybackValue(playback, ({ timeMs }) => formatTimecode(timeMs));
  const side = usePlaybackValue(playback, ({ timeMs }) =>
    timeMs === moment.endMs ? 0 : Math.sign(timeMs - moment.timeMs),
  );
  const label = `${isOnScreen ? '' : `${t('common:versionShort', { number: moment.versionNumber })} `}${momentLabel(moment)}`;

  const atPlayhead = (act: () => void) => () => {
    playback.pause();
    act();
  };
  const endHere = () => composer.setMoment({ timeMs: moment.timeMs, endMs: playback.getState().timeMs });

  async function discard() {
    const { text, strokes } = composer.store.getState().comment;
    const question = { title: t('write.discardTitle'), confirmLabel: t('write.discard'), destructive: true };
    if ((!text.trim() && strokes.length === 0) || (await confirm(question))) composer.discard();
  }

  return (
    <View style={styles.row}>
      <View style={styles.choices}>
        <Button
          variant="plain"
          icon="time-outline"
          label={label}
          accessibilityLabel={t('time.change', { time: label })}
          onPress={() => setTyping(true)}
        />
        {(side !== 0 || !isOnScreen) && (
          <Button
            variant="plain"
            label={t('time.moveTo', { time })}
            onPress={atPlayhead(composer.moveHere)}
          />
        )}
        {side > 0 && isOnScreen && (
          <Button variant="plain" label={t('time.until', { time })} onPress={atPlayhead(endHere)} />
        )}
      </View>
      <IconButton icon="close" color="muted" label={t('write.discardComment')} onPress={discard} />
      {typing && <MomentDialog composer={composer} moment={moment} onClose={() => setTyping(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: space.xs, paddingRight: space.md, marginBottom: -space.sm },
  choices: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
});
