import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextField } from '@components/TextField';
import { api } from '@features/api/api';
import { endpoint } from '@features/api/endpoint';
import { chooseServer } from '@features/auth/session';
import { originOf } from './serverAddress';

/** On phones, the field for the server's address. Call `connect` before any way of signing in. */
export function useServerField() {
  const { t } = useTranslation('auth');
  const [typed, setTyped] = useState(endpoint.origin);
  const [error, setError] = useState<string>();

  async function connect(): Promise<boolean> {
    if (Platform.OS === 'web') return true;
    const origin = originOf(typed);
    const health = origin && (await api('GET /health', { origin }).catch(() => undefined));
    const found = !!health && 'pendingJobs' in health;
    // The system's refusal of plain HTTP looks like any other network failure.
    const silence = origin?.startsWith('http:') ? 'noPlainServer' : 'noServer';
    setError(found ? undefined : t(origin ? silence : 'badServer'));
    if (origin && found) await chooseServer(origin);
    return found;
  }

  const field = Platform.OS !== 'web' && (
    <TextField
      label={t('server')}
      hint={t('serverHint')}
      error={error}
      value={typed}
      onChangeText={setTyped}
      placeholder="video.example.com"
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
  return { field, connect };
}
