export const reports = {
  title: 'रिपोर्ट',
  dates: 'तारीख़ें',
  period: {
    today: 'आज',
    yesterday: 'कल',
    week: '7 दिन',
    thisMonth: 'यह महीना',
    lastMonth: 'पिछला महीना',
    chosen: 'तारीख़ें…',
  },
  allShifts: 'सब शिफ़्टें',
  allOperators: 'सब ऑपरेटर',
  empty: 'इस चुनाव के लिए कोई उत्पादन दर्ज नहीं',
  emptyHint: 'दूसरी तारीख़ें, या सब शिफ़्टें और ऑपरेटर चुनकर देखें।',
  missingCounts_one:
    '{{count}} गिनती छूटी है: हाथ से गिने जाने वाले लूम की शिफ़्ट बिना गिनती खत्म हुई, जिससे दक्षता घटती है।',
  missingCounts_other:
    '{{count}} गिनतियाँ छूटी हैं: हाथ से गिने जाने वाले लूम की शिफ़्टें बिना गिनती खत्म हुईं, जिससे दक्षता घटती है।',
  outsideShifts: 'शिफ़्ट के बाहर: {{amount}}, जो इस कुल में नहीं हैं।',
  capacity: 'क्षमता कहाँ गई',
  capacityHint: 'अज्ञात यानी धीमी चाल और वे रुकावटें जो किसी ने दर्ज नहीं कीं।',
  woven: 'बुना',
  unexplained: 'अज्ञात',
  byDay: 'हर दिन की दक्षता',
  byDaySummary: 'हर दिन की दक्षता, {{lowest}} से {{highest}} तक।',
  byShift: 'शिफ़्टों की तुलना',
  byReason: 'कारण के हिसाब से बंद समय',
  noDowntime: 'कोई बंद समय दर्ज नहीं।',
  operators: 'ऑपरेटर',
  down: '{{minutes}} बंद',
  defects: 'प्रकार के हिसाब से दोष',
  issues: 'समस्याएँ',
  export: 'एक्सपोर्ट',
  pdf: 'PDF भेजें',
  csv: 'मज़दूरी के लिए CSV भेजें',
  csvHint: 'CSV में हर तारीख़, शिफ़्ट, लूम, ऑपरेटर और किस्म की एक पंक्ति होती है, और यह Excel में खुलती है।',
  pdfTitle: 'Weftwatch की उत्पादन रिपोर्ट, {{time}}',
};

export const analytics = {
  title: 'मशीन विश्लेषण',
  worstFirst: 'लूम, सबसे कमज़ोर पहले',
  bottleneck: 'अड़चन',
  belowTarget_one: '{{count}} लूम अड़चन है',
  belowTarget_other: '{{count}} लूम अड़चन हैं',
  topReason: 'मुख्य कारण',
  stopRate: 'हर एक लाख पिक पर {{rate}} रुकावटें',
  missingCounts_one: '{{count}} शिफ़्ट बिना गिनती',
  missingCounts_other: '{{count}} शिफ़्टें बिना गिनती',
};

export const missingCounts = {
  title: 'छूटी गिनतियाँ',
  show: 'देखें',
  order: 'सबसे नई शिफ़्ट पहले',
  empty: 'कोई गिनती नहीं छूटी',
  emptyHint: 'इन तारीख़ों में हाथ से गिने जाने वाले हर लूम की हर शिफ़्ट की गिनती दर्ज है।',
};
