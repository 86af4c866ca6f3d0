import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Text } from '@components/Text';
import { formatTimecode } from '@core/timeline/timecode';
import { themedStyles } from '@design/theme';
import { opacity, size, space } from '@design/tokens';
import type { Playback } from '@features/player/usePlayback';
import type { useChanges } from '../hooks/useChanges';

interface Props {
  query: ReturnType<typeof useChanges>['query'];
  sinceNumber: number;
  playback: Playback;
  comparing: boolean;
  onCompare: (comparing: boolean) => void;
}

const shownAtFirst = 4;

/** "What changed": each edit in plain words. Tapping one plays from it. */
export function ChangeList({ query, sinceNumber: number, playback, comparing, onCompare }: Props) {
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles();
  const [whole, setWhole] = useState(false);
  if (!query.data)
    return (
      query.error && (
        <Banner
          strip
          tone="danger"
          message={t('common:loadFailed')}
          action={{ label: t('common:retry'), onPress: query.refetch }}
        />
      )
    );

  const { changes } = query.data;
  const shown = whole || changes.length <= shownAtFirst + 1 ? changes : changes.slice(0, shownAtFirst);
  return (
    <View style={styles.changes}>
      <View style={styles.band}>
        <Text role="heading" aria-level={2} variant="label" style={styles.fill}>
          {changes.length > 0
            ? t('changes.since', { count: changes.length, number })
            : t('changes.none', { number })}
        </Text>
        <Button
          variant="plain"
          icon={comparing ? 'close' : 'git-compare-outline'}
          label={t(comparing ? 'changes.stop' : 'changes.compare')}
          accessibilityLabel={comparing ? t('changes.stopComparing') : undefined}
          onPress={() => onCompare(!comparing)}
        />
      </View>
      {shown.map(({ text, startMs }, index) => (
        <Pressable
          key={index}
          role="button"
          onPress={() => {
            playback.seek(startMs ?? 0);
            playback.play();
          }}
          style={({ pressed }) => [styles.change, pressed && { opacity: opacity.pressed }]}
        >
          <Text variant="label" color="accent" tabular style={styles.time}>
            {startMs === null ? t('changes.whole') : formatTimecode(startMs)}
          </Text>
          <Text style={styles.fill}>{text}</Text>
        </Pressable>
      ))}
      {shown.length < changes.length && (
        <Button
          variant="plain"
          label={t('changes.showAll', { total: changes.length })}
          onPress={() => setWhole(true)}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  changes: { borderBottomWidth: 1, borderBottomColor: colors.outline },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    backgroundColor: colors.surface,
  },
  change: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  time: { minWidth: 42 },
  fill: { flex: 1 },
}));
