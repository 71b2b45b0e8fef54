export const refusals = {
  bad_credential: { status: 401, message: 'The gateway credential is wrong or was revoked' },
  too_many_readings: { status: 413, message: 'Send at most 5,000 readings in one batch' },
  unknown_loom: { status: 404, message: 'No loom with this code is linked to this gateway' },
  reading_too_old: {
    status: 400,
    message: 'The reading is over 92 days old. Check the gateway’s clock',
  },
};

export const problems = {
  badReadings: 'Send a list of readings',
  badSignal: 'Use running, stopped or breakdown',
  badCounter: 'Use a whole number, 0 or more, or null for a failed read',
  badWrap: 'Use a whole number above 1, such as 65536',
  badReadingTime: 'Use a time with its zone, or epoch seconds or milliseconds',
};
