import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@components/Text';
import type { Clip } from '@core/timeline/timeline.schema';
import { themedStyles } from '@design/theme';
import { radius, raisedShadow, space } from '@design/tokens';
import { useEditor, useEditorSession, useSources } from '../editorContext';
import { BarLabel } from './BarLabel';
import { carriedTileStep } from './drags';
import { FilmTile } from './FilmTile';
import { laneLooks } from './laneLooks';
import { clipHeight, rulerHeight } from './layout';

/** Covers the timeline while a clip is carried: the others as a row of tiles, with a gap where it will land. */
export function CarriedClips() {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { viewport } = useEditorSession();
  const carried = useStore(viewport, (state) => state.carried);
  const clips = useEditor((state) => state.settled.clips);
  const { assets } = useSources();
  const lifted = carried && clips.find(({ id }) => id === carried.id);
  if (!carried || !lifted) return null;

  function tile(clip: Clip, left: number) {
    if (left < -carriedTileStep || left > viewport.getState().width) return null;
    const filmstrip = assets.get(clip.assetId)?.filmstrip;
    return (
      <View key={clip.id} style={[styles.tile, clip === lifted && styles.lifted, { left }]}>
        {filmstrip && (
          <FilmTile
            filmstrip={filmstrip}
            sourceMs={(clip.inMs + clip.outMs) / 2}
            left={0}
            width={clipHeight}
            height={clipHeight}
          />
        )}
        <BarLabel plate text={String(clips.indexOf(clip) + 1)} />
      </View>
    );
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <Text variant="caption" color="muted" center>
        {t('timeline.carrying', { number: carried.toIndex + 1, total: clips.length })}
      </Text>
      {clips
        .filter((clip) => clip !== lifted)
        .map((clip, index) =>
          tile(clip, carried.firstX + (index + (index < carried.toIndex ? 0 : 1)) * carriedTileStep),
        )}
      {tile(lifted, carried.x - clipHeight / 2)}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cover: { paddingTop: space.xs, backgroundColor: colors.background },
  tile: {
    position: 'absolute',
    top: rulerHeight + 5,
    width: clipHeight,
    height: clipHeight,
    overflow: 'hidden',
    borderRadius: radius.tag,
    backgroundColor: laneLooks.clip.fill,
  },
  lifted: {
    top: rulerHeight - 3,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.accent,
    boxShadow: raisedShadow,
  },
}));
