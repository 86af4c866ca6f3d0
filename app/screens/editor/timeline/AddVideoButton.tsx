import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '@components/IconButton';
import { durationOf } from '@core/timeline/placement';
import { themedStyles } from '@design/theme';
import { radius, size, space } from '@design/tokens';
import { useEditor, useEditorSession } from '../editorContext';
import { clipHeight, rulerHeight } from './layout';

const clearOfHandle = 32;

/** Follows the last clip. On a phone it waits at the edge until then, unless it could cover a handle. */
export function AddVideoButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const durationMs = useEditor(({ timeline }) => durationOf(timeline));
  const clipSelected = useEditor(({ selection }) => selection?.kind === 'clip');
  const left = useStore(
    useEditorSession().viewport,
    ({ scale, scrollX, scrollY, width, centred, carried }) => {
      const x = Math.round(durationMs * scale - scrollX) + clearOfHandle;
      const edge = width - size.target - space.sm;
      if (carried || scrollY > space.sm) return undefined;
      return x <= edge ? x : centred && !clipSelected ? edge : undefined;
    },
  );
  if (left === undefined) return null;
  return (
    <IconButton
      icon="add"
      label={t('timeline.addVideo')}
      onPress={onPress}
      style={[styles.button, { left }]}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    top: rulerHeight + 5 + (clipHeight - size.target) / 2,
    borderRadius: radius.base,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
