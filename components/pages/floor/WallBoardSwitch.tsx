import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SwitchRow } from '@/components/common/SwitchRow';
import { widths } from '@/constants/theme';

const KeepAwake = () => {
  useKeepAwake();
  return null;
};

/** On a tablet, keeps the screen lit so that the Floor can hang on a wall. */
export const WallBoardSwitch = () => {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isOn, setIsOn] = useState(false);
  if (Math.min(width, height) < widths.tablet) return null;

  return (
    <View style={{ width: widths.headerSwitch }}>
      <SwitchRow title={t('floor.keepAwake')} value={isOn} onChange={setIsOn} />
      {isOn && <KeepAwake />}
    </View>
  );
};
