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
  bad_readings: 'Send a list of readings',
  bad_signal: 'Use running, stopped or breakdown',
  bad_counter: 'Use a number, 0 or more, or null for a failed read',
  bad_wrap: 'Use a whole number above 1, such as 65536',
  bad_reading_time: 'Use a time with its zone, or epoch seconds or milliseconds',
};
