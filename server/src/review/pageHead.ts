import { findActiveLink } from '../http/credentials';
import type { Services } from '../services';

/** Link-preview tags for `/r/<token>`, escaped; `undefined` for an inactive link. */
export async function reviewPageHead({ db }: Services, token: string): Promise<string | undefined> {
  return (await findActiveLink(db, token)) && '';
}
