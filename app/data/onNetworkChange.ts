import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would poll a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange = (listener: () => void): (() => void) => NetInfo.addEventListener(listener);
