import { Platform } from 'react-native';
import { announcedEvents } from '@core/api/events';
import { pushPlatforms } from '@core/api/notifications.routes';
import { readStored, writeStored } from '@data/deviceStorage';
import { api } from '@features/api/api';
import { onConnected, onProjectEvent } from '@features/realtime/projectEvents';
import { newId } from '@utils/newId';
import { collectNotices } from './collectNotices';
import type { Notice, PushGateway } from './notice.types';

const burstMs = 1000;
const handlers = new Set<(notice: Notice) => void>();

/** With no vendor to issue a token, the device makes its own. */
async function sendDeviceToken(): Promise<void> {
  const token = (await readStored<string>('deviceToken')) ?? newId();
  await writeStored('deviceToken', token);
  const platform = pushPlatforms.find((name) => name === Platform.OS) ?? 'web';
  await api('PUT /account/push-token', { body: { token, platform } });
}

/** Fed by the socket. The server's list decides what is news, so a reconnection also brings what was missed. */
export const localPushGateway: PushGateway = {
  register(userId) {
    let burst: ReturnType<typeof setTimeout> | undefined;
    let delivering = Promise.resolve();

    async function deliver() {
      // After a failure, the next event or connection asks again.
      const notices = await collectNotices(userId).catch(() => []);
      for (const notice of notices) handlers.forEach((handler) => handler(notice));
    }

    function deliverSoon() {
      burst ??= setTimeout(() => {
        burst = undefined;
        delivering = delivering.then(deliver);
      }, burstMs);
    }

    const stops = [
      onProjectEvent(({ type }) => announcedEvents.some((announced) => announced === type) && deliverSoon()),
      onConnected(() => {
        sendDeviceToken().catch(() => undefined);
        deliverSoon();
      }),
    ];
    return () => {
      clearTimeout(burst);
      for (const stop of stops) stop();
    };
  },

  onNotification(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
