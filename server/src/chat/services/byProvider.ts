import type { ChatProvider } from '@core/api/chat.routes';
import type { ChatService } from './chatService';
import { matrix } from './matrix';
import { mattermost } from './mattermost';
import { rocketChat } from './rocketChat';

export const chatServices: Record<ChatProvider, ChatService> = {
  chatA: mattermost,
  chatB: rocketChat,
  chatC: matrix,
};
