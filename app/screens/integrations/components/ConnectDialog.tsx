import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Dialog } from '@components/Dialog';
import { OptionChips } from '@components/OptionChips';
import { Text } from '@components/Text';
import { TextField } from '@components/TextField';
import type { ChatProvider } from '@core/api/chat.routes';
import { useChatSignIn } from '../hooks/useChatSignIn';

const methods = ['browser', 'token', 'webhook'] as const;
const blank = { address: '', webhook: '', token: '', userId: '', clientId: '', clientSecret: '' };
type Field = keyof typeof blank;

function fieldsFor(provider: ChatProvider, method: (typeof methods)[number]): Field[] {
  if (method === 'webhook') return ['webhook'];
  if (method === 'token') return provider === 'chatB' ? ['address', 'token', 'userId'] : ['address', 'token'];
  // A Matrix homeserver registers its clients by itself.
  return provider === 'chatC' ? ['address'] : ['address', 'clientId', 'clientSecret'];
}

interface Props {
  projectId: string;
  provider: ChatProvider;
  callbackUrl: string;
  onClose: () => void;
}

export function ConnectDialog({ projectId, provider, callbackUrl, onClose }: Props) {
  const { t } = useTranslation('integrations');
  const [method, setMethod] = useState<(typeof methods)[number]>('browser');
  const [typed, setTyped] = useState(blank);
  const { connect, authorize, openBrowser, reset, problem, busy } = useChatSignIn(projectId, onClose);
  const service = t(`services.${provider}`);
  const fields = fieldsFor(provider, method);
  const complete = fields.every((field) => field === 'clientSecret' || typed[field].trim());

  function submit() {
    if (!complete) return;
    reset();
    const params = { id: projectId };
    const { address, webhook, token } = typed;
    const [userId, clientId, clientSecret] = [typed.userId, typed.clientId, typed.clientSecret].map(
      (text) => text.trim() || undefined,
    );
    const returnTo = Platform.OS === 'web' ? 'web' : 'app';
    if (method === 'browser')
      authorize.mutate({ params, body: { provider, address, clientId, clientSecret, returnTo } });
    else if (method === 'token')
      connect.mutate({ params, body: { method, provider, address, token, userId } });
    else connect.mutate({ params, body: { method, provider, address: webhook } });
  }

  const action = authorize.data
    ? { label: t('open', { service }), onPress: () => void openBrowser() }
    : { label: t(method === 'browser' ? 'next' : 'connect'), onPress: submit, disabled: !complete };

  return (
    <Dialog
      visible
      keepOpen
      title={t('connectTo', { service })}
      message={authorize.data && t('openHint')}
      onClose={onClose}
      cancellable
      buttons={[<Button key="go" busy={busy} {...action} />]}
    >
      {!authorize.data && (
        <>
          <OptionChips
            label={t('method')}
            options={methods.map((value) => ({ value, label: t(`methods.${value}`) }))}
            value={method}
            onChange={(value) => {
              reset();
              setMethod(value);
            }}
          />
          {fields.map((field) => (
            <TextField
              key={field}
              label={t(`fields.${field}`)}
              hint={field === 'webhook' ? t('webhookHint') : undefined}
              placeholder={field === 'address' ? t('addressExample') : undefined}
              value={typed[field]}
              onChangeText={(text) => setTyped((before) => ({ ...before, [field]: text }))}
              onSubmitEditing={submit}
              secureTextEntry={field === 'token' || field === 'clientSecret'}
              inputMode={field === 'address' || field === 'webhook' ? 'url' : 'text'}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
            />
          ))}
          {fields.includes('clientId') && (
            <Text variant="caption" color="muted" selectable>{`${t('registerHint')} ${callbackUrl}`}</Text>
          )}
        </>
      )}
      {problem ? <Banner tone="danger" message={problem} /> : null}
    </Dialog>
  );
}
