import { openAuthSessionAsync } from 'expo-web-browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { errorMessage } from '@features/api/ApiError';
import { useApiMutation } from '@features/api/hooks';

/** The calls behind the connect dialog. The browser opens on a tap of its own, or it would be blocked as a pop-up. */
export function useChatSignIn(projectId: string, onConnected: () => void) {
  const { t } = useTranslation('integrations');
  const connect = useApiMutation('POST /projects/:id/integrations', { silent: true, onSuccess: onConnected });
  const authorize = useApiMutation('POST /projects/:id/integrations/authorize', { silent: true });
  const [browserProblem, setBrowserProblem] = useState<'blocked' | 'declined'>();

  async function openBrowser() {
    if (!authorize.data) return;
    const { url, returnUrl, flow } = authorize.data;
    const result = await openAuthSessionAsync(url, returnUrl).catch(() => setBrowserProblem('blocked'));
    if (result?.type !== 'success') return;
    const answer = new URL(result.url).searchParams;
    const [code, state] = [answer.get('code'), answer.get('state')];
    authorize.reset();
    if (code && state)
      connect.mutate({ params: { id: projectId }, body: { method: 'browser', flow, code, state } });
    else setBrowserProblem('declined');
  }

  function reset() {
    connect.reset();
    authorize.reset();
    setBrowserProblem(undefined);
  }

  const failure = connect.error ?? authorize.error;
  const problem = browserProblem ? t(browserProblem) : failure && errorMessage(failure);
  return { connect, authorize, openBrowser, reset, problem, busy: connect.isPending || authorize.isPending };
}
