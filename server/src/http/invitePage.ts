import { escape } from 'es-toolkit';

export const appLinkOf = (token: string) => `weftwatch://invite?token=${encodeURIComponent(token)}`;

// The Hindi and Gujarati are model-translated.
const wordings = {
  en: {
    open: 'Open Weftwatch',
    otherwise:
      'No app yet? Ask your manager for it. Then tap “I have an invite” and paste the text below.',
  },
  hi: {
    open: 'Weftwatch खोलें',
    otherwise: 'ऐप नहीं है? अपने मैनेजर से माँगें। फिर ऐप में न्योते वाले बटन पर नीचे का टेक्स्ट चिपकाएँ।',
  },
  gu: {
    open: 'Weftwatch ખોલો',
    otherwise: 'ઍપ નથી? તમારા મેનેજર પાસે માગો. પછી ઍપમાં આમંત્રણના બટન પર નીચેનું લખાણ પેસ્ટ કરો.',
  },
};

const STYLE = `
  body { max-width: 26rem; margin: 2rem auto; padding: 1rem; background: #F2F5F8; color: #171B24; font: 1rem/1.5 system-ui, sans-serif; }
  h1 { color: #134686; text-align: center; }
  a, code { display: block; padding: 1rem; border-radius: 12px; text-align: center; }
  a { background: #134686; color: white; font-size: 1.15rem; text-decoration: none; }
  code { background: white; overflow-wrap: anywhere; user-select: all; }`;

/** Mail apps do not link `weftwatch://`, so an invite links to this page. It reads and changes nothing. */
export const invitePage = (token: string) => {
  const inEachLanguage = (tag: string, key: 'open' | 'otherwise') =>
    Object.entries(wordings)
      .map(([language, wording]) => `<${tag} lang="${language}">${wording[key]}</${tag}>`)
      .join('');

  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Weftwatch</title>
<style>${STYLE}</style>
<h1>Weftwatch</h1>
<a href="${escape(appLinkOf(token))}">${inEachLanguage('div', 'open')}</a>
${inEachLanguage('p', 'otherwise')}
<code>${escape(token)}</code>
</html>`;
};
