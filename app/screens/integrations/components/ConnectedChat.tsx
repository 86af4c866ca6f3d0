import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { confirm } from '@components/confirm';
import { Row } from '@components/Row';
import { Text } from '@components/Text';
import { showToast } from '@components/toast';
import { ToggleRow } from '@components/ToggleRow';
import type { Integration } from '@core/api/chat.routes';
import { announcedEvents, type AnnouncedEvent } from '@core/api/events';
import { useApiMutation } from '@features/api/hooks';
import { ChannelPicker } from './ChannelPicker';

type Underscored<Name> = Name extends `${infer Group}.${infer Rest}` ? `${Group}_${Rest}` : never;
const wordsKey = (event: AnnouncedEvent) =>
  `events.${event.replace('.', '_') as Underscored<AnnouncedEvent>}` as const;

export function ConnectedChat({
  integration,
  onReconnect,
}: {
  integration: Integration;
  onReconnect: () => void;
}) {
  const { t } = useTranslation('integrations');
  const { provider, host, accountName, targetName, canPickChannel, lastError } = integration;
  const params = { id: integration.id };
  const [picking, setPicking] = useState(canPickChannel && !targetName);
  // Shown at once, and built on by the next tap, before the server has answered.
  const [changed, setChanged] = useState<Partial<Pick<Integration, 'events' | 'active'>>>({});
  const { events, active } = { ...integration, ...changed };
  const update = useApiMutation('PATCH /integrations/:id');
  const test = useApiMutation('POST /integrations/:id', { onSuccess: () => showToast(t('testSent')) });
  const disconnect = useApiMutation('DELETE /integrations/:id');
  const hasChannel = accountName === null || targetName !== '';

  function change(body: typeof changed) {
    setChanged({ ...changed, ...body });
    update.mutate({ params, body }, { onError: () => setChanged({}) });
  }

  async function confirmDisconnect() {
    const title = t('disconnectTitle', { service: t(`services.${provider}`) });
    if (
      await confirm({
        title,
        message: t('disconnectMessage'),
        confirmLabel: t('disconnect'),
        destructive: true,
      })
    )
      disconnect.mutate({ params });
  }

  return (
    <>
      <Text color="muted">
        {accountName === null
          ? t('connectedByWebhook', { host })
          : t('connectedAs', { name: accountName, host })}
      </Text>
      {lastError && (
        <Banner
          tone="danger"
          message={t('lastError', { error: lastError })}
          action={{ label: t('reconnect'), onPress: onReconnect }}
        />
      )}
      {accountName !== null && (
        <Row
          flush
          title={t('channel')}
          subtitle={targetName || t('noChannel')}
          chevron={canPickChannel}
          onPress={canPickChannel ? () => setPicking(true) : undefined}
        />
      )}
      {hasChannel && (
        <ToggleRow label={t('active')} value={active} onChange={(value) => change({ active: value })} />
      )}
      {hasChannel &&
        active &&
        announcedEvents.map((event) => (
          <ToggleRow
            key={event}
            label={t(wordsKey(event))}
            value={events.includes(event)}
            onChange={(on) =>
              change({
                events: announcedEvents.filter((each) => (each === event ? on : events.includes(each))),
              })
            }
          />
        ))}
      {hasChannel && (
        <Button
          variant="secondary"
          label={t('sendTest')}
          busy={test.isPending}
          onPress={() => test.mutate({ params })}
        />
      )}
      <Button
        variant="secondary"
        label={t('disconnect')}
        busy={disconnect.isPending}
        onPress={() => void confirmDisconnect()}
      />
      {picking && <ChannelPicker integration={integration} onClose={() => setPicking(false)} />}
    </>
  );
}
