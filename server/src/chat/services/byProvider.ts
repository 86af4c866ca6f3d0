import type { ChatProvider } from '@core/api/chat.routes';
import type { ChatProtocol } from './chatProtocol';
import { matrix } from './matrix';
import { mattermost } from './mattermost';
import { rocketChat } from './rocketChat';

export const chatProtocols: Record<ChatProvider, ChatProtocol> = {
  chatA: mattermost,
  chatB: rocketChat,
  chatC: matrix,
};
