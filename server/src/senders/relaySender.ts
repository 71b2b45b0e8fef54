import { z } from 'zod';

import type { Push, PushSender } from './pushSender';

const TIMEOUT_MS = 15_000;

const answerSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })).nullable(),
});

// How Apple and Google say that a token will never work again.
const DEAD_TOKEN =
  /unregistered|not.?registered|entity was not found|BadDeviceToken|DeviceTokenNotForTopic|not a valid FCM registration token|sender.?id.?mismatch/i;

interface Relay {
  url: string;
  iosBundleId: string;
  /** For a relay that asks its callers for a bearer token. */
  token?: string;
}

const notificationOf = (
  { token, platform, title, body, alertId, brief }: Push,
  iosBundleId: string,
) => ({
  // The relay masks tokens in its answer, so each request carries just one.
  tokens: [token],
  notif_id: alertId,
  title,
  message: body,
  priority: 'high',
  sound: 'default',
  // expo-notifications hands the app whatever is under "body".
  data: { body: { alertId, brief } },
  // On Android a topic would broadcast.
  ...(platform === 'ios'
    ? { platform: 1, topic: iosBundleId, push_type: 'alert' }
    : { platform: 2 }),
});

/** Sends through the owner's own gorush relay, which holds their Apple and Google keys. */
export const relaySender = ({ url, iosBundleId, token }: Relay): PushSender => ({
  send: async (push) => {
    const response = await fetch(url.replace(/(\/api\/push)?\/*$/, '/api/push'), {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify({ notifications: [notificationOf(push, iosBundleId)] }),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) throw new Error(`The push relay answered ${response.status}`);

    // It answers 200 even when delivery fails.
    const { counts, logs } = answerSchema.parse(await response.json());
    if (counts === 0) throw new Error(`The push relay has ${push.platform} turned off`);
    const failure = logs?.find(({ type }) => type === 'failed-push');
    if (!failure) return 'sent';
    if (DEAD_TOKEN.test(failure.error)) return 'unregistered';
    throw new Error(`The push relay could not deliver: ${failure.error}`);
  },
});
