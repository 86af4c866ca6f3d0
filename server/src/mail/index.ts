import type { Capability } from '../capability';
import { mailQueue, sendMailNow, type Mail } from './mail';

export const mail: Capability = (services) => ({
  workers: () =>
    services.jobs.work(mailQueue, ({ sealed }, { id }) =>
      sendMailNow(services, JSON.parse(services.secrets.decrypt('mail', sealed)) as Mail, id),
    ),
});
