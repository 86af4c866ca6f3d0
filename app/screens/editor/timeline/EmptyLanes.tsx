import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { themedStyles } from '@design/theme';
import { radius, space } from '@design/tokens';
import { useEditorSession } from '../editorContext';
import { barHeight, type TimelineLayout } from './layout';
import { laneLooks } from './laneLooks';

const Invitation = memo(function Invitation({ kind }: { kind: 'text' | 'speech' | 'music' }) {
  const { t } = useTranslation('editor');
  return (
    <>
      <Icon name={laneLooks[kind].icon} size={15} color="muted" />
      <Text variant="caption" color="muted" numberOfLines={1}>
        {t(`${kind}.add`)}
      </Text>
    </>
  );
});

/** An empty lane says what goes there. A tap on it opens its tool, which the tool bar also does. */
export function EmptyLanes({ layout: { lanes, durationMs } }: { layout: TimelineLayout }) {
  const styles = useStyles();
  const { viewport } = useEditorSession();
  const left = useStore(viewport, ({ scrollX }) => Math.round(Math.max(-scrollX, -radius.tag)));
  const right = useStore(viewport, ({ scrollX, scale, width }) =>
    Math.round(Math.min(durationMs * scale - scrollX, width + radius.tag)),
  );
  return lanes.map(({ kind, top, bottom, empty }) =>
    empty && kind !== 'clip' ? (
      <View
        key={kind}
        aria-hidden
        style={[styles.lane, { left, width: right - left, top: (top + bottom - barHeight) / 2 }]}
      >
        <Invitation kind={kind} />
      </View>
    ) : null,
  );
}

const useStyles = themedStyles(({ colors }) => ({
  lane: {
    position: 'absolute',
    height: barHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    overflow: 'hidden',
    paddingLeft: space.lg,
    borderRadius: radius.tag,
    backgroundColor: colors.surface,
  },
}));
