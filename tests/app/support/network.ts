// What a bad network does to a request. Hand one to a phone's `disturb`.

export const drop = () => Promise.reject(new Error('Network Error'));

/** The server acts on the request, and the phone never hears. */
export const loseReply = (request) => httpAdapter(request).then(drop);

export const answerWith =
  (status, data, type = 'application/json') =>
  async (config) => ({ status, data, config, headers: { 'content-type': type } });

/** The server answers at once, but the reply arrives only on `release`. */
export const slowReply = () => {
  const slow = {};
  const released = new Promise((resolve) => (slow.release = resolve));
  slow.answered = new Promise((resolve) => {
    slow.fault = async (request) => {
      const reply = await httpAdapter(request);
      resolve();
      await released;
      return reply;
    };
  });
  return slow;
};
