import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { writeStored } from '@data/deviceStorage';
import { tokenVault } from '@features/auth/tokenVault';
import { answerWith, listOf, user } from '../../test/renderScreen';
import './backgroundDelivery';

const [[, poll]] = TaskManager.defineTask.mock.calls;
const item = (id, projectId) => ({
  id,
  projectId,
  projectTitle: projectId,
  commentId: `comment ${id}`,
  text: id,
  seen: false,
});

test('a poll of the closed app shows one notification for each project, and nothing twice', async () => {
  await Promise.all([tokenVault.write('stored'), writeStored('user', user)]);
  const items = [item('third', 'menu'), item('second', 'sale'), item('first', 'menu')];
  const requests = answerWith({ 'GET /notifications': listOf(items) });
  const shown = () =>
    Notifications.scheduleNotificationAsync.mock.calls.map(([{ identifier, content }]) => [
      identifier,
      content.body,
      content.data.notice.commentId,
    ]);

  await poll();
  await poll();
  items.unshift(item('fourth', 'sale'));
  await poll();
  expect(shown()).toEqual([
    ['menu', 'third (and 1 more)', 'comment first'],
    ['sale', 'second', 'comment second'],
    ['sale', 'fourth (and 1 more)', 'comment second'],
  ]);
  expect(requests.map(({ call }) => call)).not.toContain('POST /notifications/seen');
});
