export const reports = {
  title: 'Reports',
  dates: 'Dates',
  period: {
    today: 'Today',
    yesterday: 'Yesterday',
    week: '7 days',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    chosen: 'Dates…',
  },
  allShifts: 'All shifts',
  allOperators: 'All operators',
  empty: 'No production recorded for this selection',
  emptyHint: 'Try other dates, or all shifts and operators.',
  missingCounts_one:
    '{{count}} count is missing: a loom ran with nothing counted, which lowers efficiency.',
  missingCounts_other:
    '{{count}} counts are missing: looms ran with nothing counted, which lowers efficiency.',
  outsideShifts: 'Outside shifts: {{amount}}, not in these totals.',
  capacity: 'Where the capacity went',
  capacityHint: 'Unexplained is slow running, and stops that nobody logged.',
  woven: 'Woven',
  unexplained: 'Unexplained',
  byDay: 'Efficiency by day',
  byDaySummary: 'Efficiency by day, from {{lowest}} to {{highest}}.',
  byShift: 'Shifts compared',
  byReason: 'Downtime by reason',
  noDowntime: 'No downtime recorded.',
  operators: 'Operators',
  down: '{{minutes}} down',
  defects: 'Defects by type',
  issues: 'Issues',
  export: 'Export',
  pdf: 'Share as PDF',
  csv: 'Share as CSV for wages',
  csvHint: 'The CSV has a row for each date, shift, loom, operator and style, and opens in Excel.',
  pdfTitle: 'Production report from Weftwatch, {{time}}',
  notCounted_one:
    '{{count}} loom is not counted yet in this shift. Its time is left out of the efficiency.',
  notCounted_other:
    '{{count}} looms are not counted yet in this shift. Their time is left out of the efficiency.',
  notCountedYet: 'Not counted yet',
};

export const analytics = {
  title: 'Machine analytics',
  worstFirst: 'Looms, worst first',
  bottleneck: 'Bottleneck',
  belowTarget_one: '{{count}} loom is a bottleneck',
  belowTarget_other: '{{count}} looms are bottlenecks',
  topReason: 'Top reason',
  stopRate: '{{rate}} stops per 100,000 picks',
  missingCounts_one: '{{count}} shift with no count',
  missingCounts_other: '{{count}} shifts with no count',
};

export const checks = {
  title: 'To check',
  subtitle: 'What makes a figure doubtful',
  empty: 'Nothing to check',
  emptyHint: 'Missing counts and figures that look wrong will show here.',
  kind: {
    missing_count: 'Count missing',
    early_count: 'No closing count',
    over_capacity: 'Above capacity',
    picks_while_stopped: 'Picks while stopped',
    covers_other_operator: 'Covers another’s time',
    unknown_end: 'Stop with no end',
    counter: 'Counter not believed',
    gateway: 'Readings refused',
  },
  why: {
    missing_count: 'It ran, but nothing was counted for {{period}}. If it wove nothing, enter 0.',
    early_count: 'Its last count was at {{time}}, and it ran for over an hour after that.',
    over_capacity:
      '{{amount}} is {{percent}} of what it can weave. A count may be doubled, or its rated speed too low.',
    picks_while_stopped:
      'It has {{amount}}, but was never running. A stop may not have been ended.',
    covers_other_operator:
      'An operator’s own count covers {{period}}, part of which was a colleague’s. To share it, void it and enter it yourself.',
    unknown_end: 'Nobody said when this stop ended, so it counts as {{period}}.',
    counter:
      'Its gateway says that it is running, but its counter has given no picks since {{time}}.',
    gateway: 'Nothing that this gateway has sent since {{time}} could be used.',
  },
  counterBroke:
    'Its counter went from {{from}} to {{to}}, and on from there. What it wove in between is not counted.',
  enterCount: 'Enter the count',
  setEnd: 'Say when it ended',
  openCounts: 'See its counts',
  openStoppages: 'See its stoppages',
  openGateway: 'See the gateway',
  isRight: 'It is right',
};
