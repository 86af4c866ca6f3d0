import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { ActionList } from '@components/ActionList';
import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { showToast } from '@components/toast';
import { space } from '@design/tokens';
import { useIsWide } from '@design/useIsWide';
import { useAppNavigation } from '@features/routing/routes';
import { useEditor, useEditorSession } from '../editorContext';
import type { useSaving } from '../hooks/useSaving';
import { NoteDialog } from './NoteDialog';
import { ShortcutsDialog } from './ShortcutsDialog';

interface Props extends ReturnType<typeof useSaving> {
  title: string;
  unsaved: boolean;
  saving: boolean;
}

function UndoButtons({ wide }: { wide: boolean }) {
  const { t } = useTranslation('editor');
  const { undo, redo } = useEditorSession().store.getState();
  const canUndo = useEditor(({ past }) => past.length > 0);
  const canRedo = useEditor(({ future }) => future.length > 0);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        color={canUndo ? 'accent' : 'text'}
        label={t('undo')}
        disabled={!canUndo}
        onPress={undo}
        style={!wide && styles.close}
      />
      <IconButton
        icon="arrow-redo-outline"
        color={canRedo ? 'accent' : 'text'}
        label={t('redo')}
        disabled={!canRedo}
        onPress={redo}
      />
    </>
  );
}

/** The header's buttons. The filled one is the next step: Save while there are edits, and then Share. */
export function DraftActions({ title, unsaved, saving, save, discard, openWithSavedWork }: Props) {
  const { t } = useTranslation(['editor', 'common']);
  const navigation = useAppNavigation();
  const wide = useIsWide();
  const { projectId, store } = useEditorSession();
  const [open, setOpen] = useState<'menu' | 'note' | 'keys'>();
  const close = () => setOpen(undefined);
  const { undo } = store.getState();
  const share = {
    label: t('share'),
    icon: 'link-outline',
    onPress: () => openWithSavedWork('Share'),
  } as const;
  const exportVideo = {
    label: t('export'),
    icon: 'download-outline',
    onPress: () => openWithSavedWork('Export'),
  } as const;

  function discardWithUndo() {
    discard();
    showToast(t('discarded'), { action: { label: t('undo'), onPress: undo } });
  }

  return (
    <>
      <UndoButtons wide={wide} />
      <Button
        variant={unsaved ? 'primary' : 'secondary'}
        label={t('common:save')}
        busy={saving && !unsaved}
        disabled={!unsaved}
        onPress={save}
        style={wide && styles.apart}
      />
      {wide && <Button variant={unsaved ? 'secondary' : 'primary'} {...share} style={styles.apart} />}
      {wide && <Button variant="secondary" {...exportVideo} style={styles.apart} />}
      <IconButton icon="ellipsis-horizontal" label={t('common:more')} onPress={() => setOpen('menu')} />
      <ActionList
        visible={open === 'menu'}
        title={title}
        onClose={close}
        actions={[
          !wide && share,
          !wide && exportVideo,
          !wide && {
            label: t('tool.suggestions'),
            icon: 'sparkles-outline',
            onPress: () => navigation.navigate('Suggestions', { projectId }),
          },
          {
            label: t('save.withNote'),
            icon: 'create-outline',
            disabled: !unsaved,
            onPress: () => setOpen('note'),
          },
          {
            label: t('versions'),
            icon: 'albums-outline',
            onPress: () => navigation.navigate('Versions', { projectId }),
          },
          wide &&
            Platform.OS === 'web' && {
              label: t('keys.title'),
              icon: 'keypad-outline',
              onPress: () => setOpen('keys'),
            },
          {
            label: t('discard'),
            icon: 'trash-outline',
            destructive: true,
            disabled: !unsaved,
            onPress: discardWithUndo,
          },
        ]}
      />
      <NoteDialog visible={open === 'note'} onSave={save} onClose={close} />
      <ShortcutsDialog visible={open === 'keys'} onClose={close} />
    </>
  );
}

const styles = StyleSheet.create({
  close: { marginRight: -space.xs },
  apart: { marginLeft: space.xs },
});
