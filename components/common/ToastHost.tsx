import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { spacing, type ToneName } from '@/constants/theme';

import { ToastCard } from './ToastCard';

const renderToast = (tone: ToneName, { text1, text2, isVisible }: ToastConfigParams<unknown>) =>
  text1 ? <ToastCard tone={tone} message={text1} detail={text2} visible={isVisible} /> : null;

const config: ToastConfig = {
  success: (params) => renderToast('success', params),
  info: (params) => renderToast('info', params),
  error: (params) => renderToast('error', params),
};

/** Render it after everything else, so that a toast shows above the sheets. */
export const ToastHost = () => {
  const insets = useSafeAreaInsets();

  return <Toast config={config} topOffset={insets.top + spacing.sm} />;
};
