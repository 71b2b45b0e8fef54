import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Declares a test in the Android project only, since an iPhone has no back button. */
export const itOnAndroid = (name: string, test: () => Promise<void>) => {
  if (Platform.OS === 'android') it(name, test);
};

/** Sends the event that Android sends. */
export const pressAndroidBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
