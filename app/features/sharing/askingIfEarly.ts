import { confirm } from '@components/confirm';
import { ApiError } from '@features/api/ApiError';
import { i18n } from '@i18n/i18n';

const needsConfirmation = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.code === 'share_needs_confirmation';

/** Shares a version, asking first if an approval stage has yet to pass it. Undefined if the user thinks better of it. */
export async function askingIfEarly<Result>(
  share: (confirmEarly: boolean) => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await share(false);
  } catch (error) {
    if (!needsConfirmation(error)) throw error;
    const question = {
      title: i18n.t('share:early.title'),
      message: error.message,
      confirmLabel: i18n.t('share:early.confirm'),
    };
    return (await confirm(question)) ? share(true) : undefined;
  }
}
