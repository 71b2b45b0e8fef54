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
    '{{count}} count is missing: a manual loom finished a shift without one, which lowers efficiency.',
  missingCounts_other:
    '{{count}} counts are missing: manual looms finished shifts without one, which lowers efficiency.',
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

export const missingCounts = {
  title: 'Missing counts',
  show: 'Show',
  order: 'Latest shift first',
  empty: 'No count is missing',
  emptyHint: 'Every manual loom has a count for each shift that it worked on these dates.',
};
