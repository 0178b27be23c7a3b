import NetInfo from '@react-native-community/netinfo';

// Left to itself NetInfo pings an outside host. Our own server's answer is the only test that counts.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const onNetworkChange = (listener) => NetInfo.addEventListener(() => listener());
