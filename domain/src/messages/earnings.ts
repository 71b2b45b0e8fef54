export const refusals = {
  unknown_currency: { status: 400, message: 'Give a currency’s code, such as INR' },
  too_many_decimals: { status: 400, message: 'That amount has more decimals than the currency' },
  wrong_sign: {
    status: 400,
    message: 'A bonus is above zero, and an advance or a deduction below',
  },
  too_many_rows: {
    status: 400,
    message: 'That is too much for one workbook. Choose fewer days or one hall, or take the CSV',
  },
  currency_in_use: {
    status: 409,
    message: 'The currency cannot be changed once there are rates or amounts',
  },
  no_piece_rates: { status: 409, message: 'Set a piece rate first' },
  period_not_ended: {
    status: 409,
    message: 'A period can be closed once its last shift has ended',
  },
  rate_was_paid: {
    status: 409,
    message: 'A closed period has no other rate. To correct this one, save it with its own date',
  },
  before_first_period: { status: 409, message: 'No slip would show this date. The earliest is' },
  adjusted_before_period: {
    status: 409,
    message: 'An earlier advance, deduction or bonus would be left out. Start the first period by',
  },
  period_not_next: {
    status: 409,
    message: 'A period must start on the day after the last closed one',
  },
};

export const problems = {
  bad_currency: 'Give a currency’s code, such as INR',
  bad_piece_rate: 'Give an amount with up to 4 decimals, such as "1.85"',
  bad_amount: 'Give an amount other than zero, such as "500"',
};
