import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SwitchRow } from '@/components/common/SwitchRow';
import { isTablet } from '@/components/layout/isTablet';
import { widths } from '@/constants/theme';

const KeepAwake = () => {
  useKeepAwake();
  return null;
};

/** On a tablet, keeps the screen lit so that the Floor can hang on a wall. */
export const WallBoardSwitch = () => {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useState(false);
  if (!isTablet()) return null;

  return (
    <View style={{ width: widths.headerSwitch }}>
      <SwitchRow title={t('floor.keepAwake')} value={isOn} onChange={setIsOn} />
      {isOn && <KeepAwake />}
    </View>
  );
};
