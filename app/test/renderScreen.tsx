import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import axios from 'axios';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmHost } from '@components/confirm';
import { ToastHost } from '@components/toast';
import { endpoint } from '@features/api/endpoint';
import { queryClient } from '@features/api/queryClient';
import { useSession } from '@features/auth/session';

export const user = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'editor@example.com',
  displayName: 'Editor',
  hasPassword: false,
  createdAt: '2026-01-01T00:00:00.000Z',
  deleteRequestedAt: null,
};

export const listOf = (items) => ({ items, nextCursor: null });
export const refusal = (status, message, more = {}) => ({
  refusal: status,
  error: { code: 'refused', message, ...more },
});
export const unreachable = () => {
  throw new Error('Network Error');
};

/**
 * Answers both API clients from a table such as `{ 'GET /projects/:id': project }`. A value may be a function
 * of `{ body, query }`; an unlisted route answers 404. Returns the requests as they are made.
 */
export function answerWith(answers) {
  const requests = [];
  async function answer(method, address, data) {
    const { origin, pathname, searchParams } = new URL(address);
    const call = `${method.toUpperCase()} ${pathname}`;
    const route = Object.keys(answers).find((name) =>
      new RegExp(`^${name.replace(/:\w+/g, '[^/]+')}$`).test(call),
    );
    const request = {
      route,
      origin,
      call,
      query: Object.fromEntries(searchParams),
      body: data ? JSON.parse(data) : undefined,
    };
    requests.push(request);
    const listed = route ? answers[route] : refusal(404, `No answer for ${call}`);
    const value = typeof listed === 'function' ? await listed(request) : listed;
    return { status: value?.refusal ?? 200, text: JSON.stringify(value) ?? '' };
  }
  endpoint.origin = 'https://server.test';
  axios.defaults.adapter = async (config) => {
    const { status, text } = await answer(config.method, config.url, config.data);
    return { status, data: text, headers: {}, config };
  };
  global.fetch = async (url, { method = 'GET', body } = {}) => {
    const { status, text } = await answer(method, url, body);
    return { status, text: async () => text, headers: new Map() };
  };
  global.WebSocket = class {
    send() {}
    close() {}
  };
  return requests;
}

const Stack = createStackNavigator();

/** Renders a screen as the app does. `navigations` collects the actions that lead away from it. */
export function renderScreen(Screen, { params, answers = {}, signedIn = true } = {}) {
  const requests = answerWith(answers);
  const navigations = [];
  useSession.setState(signedIn ? { token: 'session', user } : { token: undefined, user: undefined });
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <NavigationContainer onUnhandledAction={(action) => navigations.push(action)}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="UnderTest" component={Screen} initialParams={params} />
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
        <ConfirmHost />
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  return { requests, navigations };
}
