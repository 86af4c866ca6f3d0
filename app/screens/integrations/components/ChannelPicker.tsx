import { useTranslation } from 'react-i18next';
import { Dialog } from '@components/Dialog';
import { QueryState } from '@components/QueryState';
import { Row } from '@components/Row';
import { Text } from '@components/Text';
import type { Integration } from '@core/api/chat.routes';
import { useApi, useApiMutation } from '@features/api/hooks';

export function ChannelPicker({ integration, onClose }: { integration: Integration; onClose: () => void }) {
  const { t } = useTranslation('integrations');
  const params = { id: integration.id };
  const channels = useApi('GET /integrations/:id/channels', { params }, { gcTime: 0 });
  const pick = useApiMutation('PATCH /integrations/:id', { onSuccess: onClose });

  return (
    <Dialog visible waits title={t('pickChannel')} onClose={onClose} cancellable>
      <QueryState
        query={{ ...channels, data: channels.data?.items }}
        empty={<Text color="muted">{t('noChannels')}</Text>}
      >
        {(items) =>
          items.map(({ id, name }) => (
            <Row
              key={id}
              title={name}
              selected={id === integration.target}
              disabled={pick.isPending}
              onPress={() => pick.mutate({ params, body: { target: id } })}
            />
          ))
        }
      </QueryState>
    </Dialog>
  );
}
