import type { RunName } from '@weftwatch/domain/contracts/shifts';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  /** Asks for permission, and returns this device's token. `null` if it cannot have one. */
  register(): Promise<string | null>;
  /** Calls back when a push is tapped, also the one that started the app. A group has no id. */
  onOpen(listener: (alertId?: string, brief?: RunName) => void): () => void;
  permission(): Promise<PushPermission>;
}
