import { pinSchema } from '@weftwatch/domain/contracts/crew';
import { MAX_PIN_DIGITS } from '@weftwatch/domain/limits';
import { MINUTE } from '@weftwatch/domain/time';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { DigitsSheet } from '@/components/layout/DigitsSheet';
import { Screen } from '@/components/layout/Screen';
import { UnsentNotices } from '@/components/pages/outbox/UnsentNotices';
import { NamePicker } from '@/components/pages/sharedDevices/NamePicker';
import { StopSharingSheet } from '@/components/pages/sharedDevices/StopSharingSheet';
import { useAppSelector } from '@/services/redux/hooks';
import { useRuntime } from '@/services/useRuntime';

const FETCH_EVERY = MINUTE;

/** What a shared device shows while nobody is using it. */
export const NamesScreen = () => {
  const { t } = useTranslation();
  const { device, clock } = useRuntime();
  const crew = useAppSelector((state) => state.crew);
  const [{ now, isReached }, setChecked] = useState({ now: clock.now(), isReached: true });
  const [chosenId, setChosenId] = useState<string>();
  const [isStopping, setIsStopping] = useState(false);
  const chosen = crew?.operators.find(({ userId }) => userId === chosenId);

  const fetchCrew = useCallback(
    () =>
      device.fetchCrew().then((answered) => setChecked({ now: clock.now(), isReached: answered })),
    [device, clock],
  );
  // Entries that have gone are the first sign that the connection is back.
  const hasUnsent = useAppSelector((state) => state.outbox.length > 0);
  useEffect(() => {
    void fetchCrew();
    const timer = setInterval(() => void fetchCrew(), FETCH_EVERY);
    return () => clearInterval(timer);
  }, [fetchCrew, hasUnsent]);

  return (
    <Screen
      title={t('devices.whoAreYou')}
      subtitle={crew?.deviceName}
      action={
        <IconButton
          icon="cog-outline"
          label={t('devices.stop')}
          onPress={() => setIsStopping(true)}
        />
      }
      width="wide"
      onRefresh={fetchCrew}
    >
      {!isReached && (
        <Notice
          tone="neutral"
          icon="cloud-off-outline"
          message={t('devices.offline')}
          action={{ label: t('common.retry'), onPress: fetchCrew }}
        />
      )}
      <UnsentNotices exceptIds={crew?.operators.map(({ userId }) => userId)} />
      <NamePicker operators={crew?.operators ?? []} now={now} onChoose={setChosenId} />

      {chosen && (
        <DigitsSheet
          title={chosen.name}
          subtitle={chosen.pinSetAt ? undefined : t('devices.askForPin')}
          label={t('users.pin')}
          saveLabel={t('devices.open')}
          field={pinSchema.shape.pin}
          maxLength={MAX_PIN_DIGITS}
          show={(digits) => '•'.repeat(digits.length)}
          onSave={(pin) => device.switchIn(chosen, pin, clock.now())}
          onClose={() => setChosenId(undefined)}
        />
      )}
      {isStopping && <StopSharingSheet onClose={() => setIsStopping(false)} />}
    </Screen>
  );
};
