import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { EmptyState } from '@components/EmptyState';
import { Screen } from '@components/Screen';
import { passkeyReturnUrl } from '@core/api/accounts.routes';
import { api } from '@features/api/api';
import { errorMessage } from '@features/api/ApiError';
import { createInBrowser, signChallenge } from '@features/auth/webAuthn';
import type { ScreenProps } from '@features/routing/routes';

async function signInResult(codeChallenge: string) {
  const credential = await signChallenge();
  return credential && api('POST /auth/passkey/hand-over', { body: { credential, codeChallenge } });
}

async function addResult(challenge: string) {
  const credential = await createInBrowser(
    await api('POST /auth/passkey/creation-options', { body: { challenge } }),
  );
  return credential && { credential: JSON.stringify(credential) };
}

/** The phone app opens this page in the browser. It starts no session there. */
export default function PasskeyScreen({ route }: ScreenProps<'Passkey'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { state, add, code_challenge: codeChallenge = '', redirect_uri: returnUrl } = route.params ?? {};

  const returnToApp = (result: Record<string, string>) =>
    location.assign(`${passkeyReturnUrl}?${new URLSearchParams({ ...result, state: state ?? '' })}`);

  const run = useMutation({
    mutationFn: async (): Promise<Record<string, string> | undefined> =>
      add ? addResult(add) : signInResult(codeChallenge),
    onSuccess: (result) => result && returnToApp(result),
  });
  const result = run.data;

  if (!state || !codeChallenge || returnUrl !== passkeyReturnUrl)
    return (
      <Screen>
        <EmptyState icon="help-circle-outline" title={t('page.strayTitle')} message={t('page.stray')} />
      </Screen>
    );

  return (
    <Screen offlineMessage={t('offline')}>
      {result ? (
        // Some browsers open an app only after a tap.
        <EmptyState icon="checkmark-circle-outline" title={t('page.done')}>
          <Button label={t('page.return')} onPress={() => returnToApp(result)} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="finger-print"
          title={t(add ? 'page.addTitle' : 'page.signInTitle')}
          message={t('page.hint')}
        >
          <Button label={t('page.continue')} busy={run.isPending} onPress={run.mutate} />
          <Button
            variant="plain"
            label={t('common:cancel')}
            onPress={() => returnToApp({ error: 'access_denied' })}
          />
        </EmptyState>
      )}
      {run.isSuccess && !result && <Banner message={t('page.cancelled')} />}
      {run.error && <Banner tone="danger" message={errorMessage(run.error)} />}
    </Screen>
  );
}
