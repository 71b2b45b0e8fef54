import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import type { ToneName } from '@/constants/theme';

const BRIEF_MS = 2500;
const LONG_MS = 6000;

const toastOf = (type: ToneName, visibilityTime: number) => (message: string, detail?: string) => {
  Toast.show({ type, text1: message, text2: detail, visibilityTime });
  AccessibilityInfo.announceForAccessibility(detail ? `${message}. ${detail}` : message);
};

export const toast = {
  success: toastOf('success', BRIEF_MS),
  info: toastOf('info', LONG_MS),
  error: toastOf('error', LONG_MS),
};
