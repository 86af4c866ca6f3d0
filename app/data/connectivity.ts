import { create } from 'zustand';

// Online means that the server answers. A laptop with no network still reaches a server on itself.
const useConnectivity = create(() => ({ online: true }));

export const useOnline = () => useConnectivity((state) => state.online);
export const isOnline = () => useConnectivity.getState().online;
export const setOnline = (online: boolean) => useConnectivity.setState({ online });

/** Returns the function that stops listening. */
export const onOnlineChange = (listener: (online: boolean) => void) =>
  useConnectivity.subscribe((now, before) => {
    if (now.online !== before.online) listener(now.online);
  });
