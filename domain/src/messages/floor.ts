import { MAX_LOOMS_AT_ONCE, MAX_PICKS_PER_MIN, MIN_PICKS_PER_MIN } from '../limits';

export const refusals = {
  time_ahead: { status: 400, message: 'That time is in the future. Check the device’s clock' },
  time_too_old: {
    status: 400,
    message: 'That is too long ago: operators can go back 7 days, supervisors and managers 92',
  },
  end_before_start: { status: 400, message: 'The end time must be later than the start time' },
  count_too_high: { status: 400, message: 'That is more than any loom can weave in this shift' },
  run_time_too_long: { status: 400, message: 'That run time is longer than the shift' },
  panel_too_early: {
    status: 409,
    message: 'Copy the loom’s panel in the last 10 minutes of the shift, or after it',
  },
  already_counted: { status: 409, message: 'This loom has been counted since you looked' },
  reason_changed: { status: 409, message: 'Someone has given this stop a reason since you looked' },
  handover_outside_run: { status: 400, message: 'A handover must fall inside its shift' },
  not_an_operator: { status: 400, message: 'Looms can only be given to an active operator' },
  not_your_loom: { status: 403, message: 'This loom is not assigned to you for that shift' },
  reason_already_given: {
    status: 403,
    message: 'Only a supervisor or manager can change a reason',
  },
  not_your_count: {
    status: 403,
    message: 'You can correct only your own entries, until an hour after the shift',
  },
  id_in_use: { status: 409, message: 'That id was already used for something else' },
  loom_already_stopped: { status: 409, message: 'Loom already stopped' },
  loom_stopped: { status: 409, message: 'The loom is stopped. End its stoppage to start it' },
  loom_idle: { status: 409, message: 'The loom is idle. Start it first' },
  loom_sat_out: { status: 409, message: 'The loom was idle for the whole of that shift' },
  loom_retired: { status: 409, message: 'The loom is retired' },
  loom_has_gateway: { status: 409, message: 'This loom’s gateway counts its picks' },
  no_shift_running: { status: 409, message: 'No shift running at that time' },
  reading_required: { status: 409, message: 'This loom takes counter readings, not counts' },
  reading_not_taken: { status: 409, message: 'This loom takes picks or metres, not readings' },
  reading_lower: {
    status: 409,
    message: 'The reading is lower than the previous one. Was the counter reset?',
  },
  reading_above_next: { status: 409, message: 'The reading is higher than a later one' },
  choice_retired: { status: 409, message: 'That choice has been retired. Pick another' },
  too_many_reasons: {
    status: 409,
    message: 'A factory can have 200 stop reasons. Rename a retired one',
  },
  record_voided: { status: 409, message: 'That record was voided' },
  duplicate_loom_code: { status: 409, message: 'A loom with this code already exists' },
  duplicate_name: { status: 409, message: 'That name is already in the list' },
  duplicate_stop_code: { status: 409, message: 'Another reason has this gateway code' },
  shifts_overlap: { status: 409, message: 'Shifts may not overlap' },
  gateway_revoked: { status: 409, message: 'That gateway was revoked' },
  day_has_counts: {
    status: 409,
    message: 'Production was counted that day, so it cannot be a day off',
  },
};

export const problems = {
  bad_rate: `Use a whole number from ${MIN_PICKS_PER_MIN} to ${MAX_PICKS_PER_MIN}`,
  bad_density: 'Picks per metre must be from 1 to 100,000',
  bad_picks: 'Picks must be a whole number, 0 or more',
  bad_reading: 'A reading must be a whole number of up to 12 digits',
  bad_clock_time: 'Give a 24-hour time, such as 06:00',
  one_amount: 'Give one of picks, metres and reading, or the run time and speed',
  bad_run_time: 'Give the run time, from 0 to 1,500 minutes',
  bad_stops: 'Use a whole number from 0 to 9,999',
  half_a_run: 'Give the shift and its date together',
  no_weekdays: 'Choose at least one day',
  no_looms: 'Choose at least one loom',
  too_many_looms: `Use at most ${MAX_LOOMS_AT_ONCE} looms at once`,
};
