import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { errorMessage } from '@features/api/ApiError';
import { passkeySession } from '@features/auth/passkeys';
import { startSession } from '@features/auth/session';

export function PasskeyButton({ connect }: { connect: () => Promise<boolean> }) {
  const { t } = useTranslation('auth');
  const signIn = useMutation({
    async mutationFn() {
      if (!(await connect())) return { cancelled: false };
      const session = await passkeySession();
      if (session) await startSession(session);
      return { cancelled: !session };
    },
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="finger-print"
        label={t('passkey.signIn')}
        busy={signIn.isPending}
        onPress={signIn.mutate}
      />
      {signIn.data?.cancelled && <Banner message={t('passkey.cancelled')} />}
      {signIn.error && <Banner tone="danger" message={errorMessage(signIn.error)} />}
    </>
  );
}
