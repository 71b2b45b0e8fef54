export const reports = {
  title: 'રિપોર્ટ',
  dates: 'તારીખો',
  period: {
    today: 'આજે',
    yesterday: 'ગઈકાલે',
    week: '7 દિવસ',
    thisMonth: 'આ મહિનો',
    lastMonth: 'ગયો મહિનો',
    chosen: 'તારીખો…',
  },
  allShifts: 'બધી પાળીઓ',
  allOperators: 'બધા ઑપરેટર',
  empty: 'આ પસંદગી માટે કોઈ ઉત્પાદન નોંધાયું નથી',
  emptyHint: 'બીજી તારીખો, અથવા બધી પાળીઓ અને ઑપરેટર પસંદ કરી જુઓ.',
  missingCounts_one:
    '{{count}} ગણતરી ખૂટે છે: હાથથી ગણાતી લૂમની પાળી ગણતરી વગર પૂરી થઈ, જેથી કાર્યક્ષમતા ઘટે છે.',
  missingCounts_other:
    '{{count}} ગણતરીઓ ખૂટે છે: હાથથી ગણાતી લૂમની પાળીઓ ગણતરી વગર પૂરી થઈ, જેથી કાર્યક્ષમતા ઘટે છે.',
  outsideShifts: 'પાળીની બહાર: {{amount}}, જે આ કુલમાં નથી.',
  capacity: 'ક્ષમતા ક્યાં ગઈ',
  capacityHint: 'અજ્ઞાત એટલે ધીમી ચાલ અને કોઈએ ન નોંધેલી રુકાવટો.',
  woven: 'વણાયું',
  unexplained: 'અજ્ઞાત',
  byDay: 'દરેક દિવસની કાર્યક્ષમતા',
  byDaySummary: 'દરેક દિવસની કાર્યક્ષમતા, {{lowest}} થી {{highest}} સુધી.',
  byShift: 'પાળીઓની સરખામણી',
  byReason: 'કારણ મુજબ બંધ સમય',
  noDowntime: 'કોઈ બંધ સમય નોંધાયો નથી.',
  operators: 'ઑપરેટરો',
  down: '{{minutes}} બંધ',
  defects: 'પ્રકાર મુજબ ખામીઓ',
  issues: 'સમસ્યાઓ',
  export: 'એક્સપોર્ટ',
  pdf: 'PDF મોકલો',
  csv: 'મજૂરી માટે CSV મોકલો',
  csvHint: 'CSV માં દરેક તારીખ, પાળી, લૂમ, ઑપરેટર અને જાતની એક લીટી હોય છે, અને તે Excel માં ખૂલે છે.',
  pdfTitle: 'Weftwatch નો ઉત્પાદન રિપોર્ટ, {{time}}',
};

export const analytics = {
  title: 'મશીન વિશ્લેષણ',
  worstFirst: 'લૂમ, સૌથી નબળી પહેલાં',
  bottleneck: 'અડચણ',
  belowTarget_one: '{{count}} લૂમ અડચણ છે',
  belowTarget_other: '{{count}} લૂમ અડચણ છે',
  topReason: 'મુખ્ય કારણ',
  stopRate: 'દર એક લાખ પિકે {{rate}} રુકાવટો',
  missingCounts_one: '{{count}} પાળી ગણતરી વગર',
  missingCounts_other: '{{count}} પાળીઓ ગણતરી વગર',
};

export const missingCounts = {
  title: 'ખૂટતી ગણતરીઓ',
  show: 'જુઓ',
  order: 'સૌથી નવી પાળી પહેલાં',
  empty: 'કોઈ ગણતરી ખૂટતી નથી',
  emptyHint: 'આ તારીખોમાં હાથથી ગણાતી દરેક લૂમની દરેક પાળીની ગણતરી નોંધાયેલી છે.',
};
