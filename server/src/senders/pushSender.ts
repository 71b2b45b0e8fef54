export interface Push {
  token: string;
  platform: 'ios' | 'android';
  title: string;
  body: string;
  /** Absent on a push that stands for several alerts. */
  alertId?: string;
  /** The run whose brief it opens. */
  brief?: { date: string; shiftId: string };
}

export interface PushSender {
  /** Rejects when the push should be tried again. */
  send(push: Push): Promise<'sent' | 'unregistered'>;
}
