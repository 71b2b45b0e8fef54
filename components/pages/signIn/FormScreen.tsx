import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ErrorNotice } from '@/components/layout/ErrorNotice';
import { Screen } from '@/components/layout/Screen';

interface FormScreenProps {
  title?: string;
  intro?: string;
  form: { error: unknown; submit: () => Promise<unknown> };
  submitLabel: string;
  children: ReactNode;
}

/** The frame of the screens that come before the tabs: fields, and one button at the foot. */
export const FormScreen = ({ title, intro, form, submitLabel, children }: FormScreenProps) => (
  <Screen
    title={title}
    footer={
      <>
        <ErrorNotice error={form.error} onRetry={form.submit} />
        <Button label={submitLabel} onPress={form.submit} />
      </>
    }
  >
    {!!intro && <Text tone="muted">{intro}</Text>}
    {children}
  </Screen>
);
