import NetInfo from '@react-native-community/netinfo';

export function emitNetworkState(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  listener({ isConnected });
}
