import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import * as Crypto from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import type { SystemService } from '../services';

const HAPTIC_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export const systemService: SystemService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSettings: () => Linking.openSettings(),
  async shareLink({ title, url }) {
    // Android ignores `url`, and iOS shows a link preview only for `url`.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
    );
  },
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  playHaptic: (type) => void Haptics.notificationAsync(HAPTIC_TYPES[type]),
  createId: () => Crypto.randomUUID(),
  getSha256: (text) => Crypto.digestStringAsync(Crypto.CryptoDigestAlgorithm.SHA256, text),
  subscribeToConnectivity: (onChange) =>
    NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
  subscribeToLinks(onLink) {
    void Linking.getInitialURL().then((url) => url && onLink(url));
    const subscription = Linking.addEventListener('url', ({ url }) => onLink(url));
    return () => subscription.remove();
  },
};
