import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { OptionChips } from '@components/OptionChips';
import { SectionHeader } from '@components/SectionHeader';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import type { Project } from '@core/api/projects.routes';
import type { LinkOptions } from '@core/review/link.schema';
import { errorMessage } from '@features/api/ApiError';
import { useApi, useApiMutation } from '@features/api/hooks';
import { askingIfEarly } from '@features/sharing/askingIfEarly';
import { useLinkForm } from '../useLinkForm';
import { LinkFields } from './LinkFields';

interface Props {
  project: Project;
  onCreated: () => void;
  onCancel?: () => void;
}

export function NewLinkForm({ project, onCreated, onCancel }: Props) {
  const { t } = useTranslation(['share', 'common']);
  const form = useLinkForm();
  const [olderId, setOlderId] = useState<string>();
  const versionId = olderId ?? project.currentVersionId;
  const versions =
    useApi('GET /projects/:id/versions', { params: { id: project.id }, query: { limit: 10 } }).data?.items ??
    [];

  const post = useApiMutation('POST /share-links', { silent: true });
  const create = useMutation({
    mutationFn: (options: LinkOptions) =>
      askingIfEarly((confirmEarly) =>
        post.mutateAsync({ body: { ...options, projectId: project.id, versionId, confirmEarly } }),
      ),
    onSuccess(link) {
      if (!link) return;
      showToast(t('form.created'));
      form.reset();
      onCreated();
    },
  });

  function submit() {
    const options = form.read();
    if (options) create.mutate(options);
  }

  return (
    <>
      <SectionHeader title={t('newLink')} />
      <Text color="muted">{t('intro')}</Text>
      {versions.length > 1 && (
        <OptionChips
          scroll
          label={t('form.version')}
          options={versions.map(({ id, number }) => ({
            value: id,
            label: t('common:versionShort', { number }),
          }))}
          value={versionId}
          onChange={(id) => setOlderId(id === project.currentVersionId ? undefined : id)}
        />
      )}
      <LinkFields form={form} />
      {create.error && <Banner tone="danger" message={errorMessage(create.error)} />}
      <Button icon="link-outline" label={t('form.create')} busy={create.isPending} onPress={submit} />
      {onCancel && <Button variant="plain" label={t('common:cancel')} onPress={onCancel} />}
    </>
  );
}
