import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { Screen } from '@components/Screen';
import { TextField } from '@components/TextField';
import { projectTitle } from '@core/api/projects.routes';
import { limits } from '@core/limits';
import { useApiMutation } from '@features/api/hooks';
import { navigationRef } from '@features/routing/navigationRef';
import type { ScreenProps } from '@features/routing/routes';
import { takeHandedFile } from '@features/uploads/handedFile';
import type { PickedFile } from '@features/uploads/pickedFile';
import { reopenFile } from '@features/uploads/pickers';
import { problemWith } from '@features/uploads/uploadFile';
import { UploadCard } from './UploadCard';
import { useUnfinishedProject } from './useUnfinishedProject';
import { useVideoUpload } from './useVideoUpload';
import { VideoChooser } from './VideoChooser';

const titleFrom = ({ name }: PickedFile) =>
  [...name.replace(/\.\w{2,4}$/, '')].slice(0, limits.titleLength).join('');

export default function NewProjectScreen({ navigation }: ScreenProps<'NewProject'>) {
  const { t } = useTranslation(['home', 'common']);
  const [file, setFile] = useState(takeHandedFile);
  const [typedTitle, setTypedTitle] = useState<string>();
  // A file takes a moment to open, and its name must not land in front of what is about to be typed.
  const [aboutToType, setAboutToType] = useState(false);
  // Create was pressed, and the project is made as soon as the upload is done.
  const [submitted, setSubmitted] = useState(false);
  const [complaining, setComplaining] = useState(false);

  const upload = useVideoUpload(file);
  const usableFile = upload.error ? undefined : file;
  const title = typedTitle ?? (usableFile && !aboutToType ? titleFrom(usableFile) : '');
  const titleValid = projectTitle.safeParse(title).success;
  const { earlier, forget } = useUnfinishedProject(
    file && !problemWith(file) ? usableFile : undefined,
    title,
  );

  const create = useApiMutation('POST /projects', { silent: true });
  const project = create.data;
  const createFrom = useEffectEvent((assetId: string) => {
    setSubmitted(false);
    create.mutate({ body: { title, assetId } });
  });
  useEffect(() => {
    if (submitted && upload.asset) createFrom(upload.asset.id);
  }, [submitted, upload.asset]);

  const openEditor = useEffectEvent((projectId: string) => {
    forget();
    // In two steps: done at once, a browser would keep this screen's address for its Back button.
    const stop = navigationRef.addListener('state', () => {
      stop();
      setTimeout(() => navigationRef.navigate('Editor', { projectId }));
    });
    navigation.replace('Project', { projectId });
  });
  useEffect(() => {
    if (project) openEditor(project.id);
  }, [project]);

  usePreventRemove(!!usableFile && !project, async ({ data }) => {
    const leave = await confirm({
      title: t('create.leaveTitle'),
      message: t('create.leaveMessage'),
      confirmLabel: t('create.leave'),
      cancelLabel: t('create.stay'),
    });
    if (leave) navigation.dispatch(data.action);
  });

  function choose(chosen: PickedFile | undefined) {
    if (chosen && chosen.identity === earlier?.identity) setTypedTitle(typedTitle ?? earlier.title);
    if (!chosen) forget();
    setFile(chosen);
    setSubmitted(false);
    create.reset();
  }

  function submit() {
    setComplaining(true);
    if (!create.isPending) setSubmitted(titleValid && !!usableFile);
  }

  const busy = (submitted && !upload.error) || create.isPending;
  const reopened =
    !file && earlier?.uri ? reopenFile(earlier.uri, earlier.name, earlier.durationMs) : undefined;
  const problem = upload.error ?? create.error?.message ?? (complaining && !file && t('create.videoNeeded'));
  const mayRetry = upload.error && file && !problemWith(file);

  return (
    <Screen title={t('newProject')} onBack={navigation.goBack}>
      {!file && earlier && (
        <Banner
          message={t(reopened ? 'create.unfinished' : 'create.interrupted', { name: earlier.name })}
          action={reopened && { label: t('create.continue'), onPress: () => choose(reopened) }}
          onClose={forget}
        />
      )}
      {!!problem && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message={problem}
          action={mayRetry ? { label: t('common:retry'), onPress: () => choose({ ...file }) } : undefined}
        />
      )}
      {usableFile ? (
        <UploadCard file={usableFile} upload={upload} onRemove={() => choose(undefined)} />
      ) : (
        <VideoChooser onChosen={choose} />
      )}
      <TextField
        label={t('titleLabel')}
        value={title}
        onChangeText={setTypedTitle}
        onFocus={() => setAboutToType(!title)}
        onBlur={() => setAboutToType(false)}
        onSubmitEditing={submit}
        editable={!busy}
        selectTextOnFocus={typedTitle === undefined}
        enterKeyHint="done"
        error={
          !titleValid && (complaining || !!title.trim())
            ? t('titleRule', { max: limits.titleLength })
            : undefined
        }
      />
      <Button
        variant={usableFile ? 'primary' : 'secondary'}
        label={t('create.submit')}
        busy={busy}
        onPress={submit}
      />
    </Screen>
  );
}
