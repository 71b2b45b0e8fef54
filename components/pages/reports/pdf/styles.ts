import { palette, tones } from '@/constants/theme';

import type { Html } from './html';

export const styles: Html = {
  markup: `
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${palette.text}; font: 10pt/1.45 Roboto, system-ui, sans-serif; }
header { padding-bottom: 8pt; border-bottom: 2pt solid ${palette.primary}; }
h1 { margin: 0; color: ${palette.primary}; font-size: 20pt; }
h2 { margin: 16pt 0 6pt; font-size: 12pt; break-after: avoid; }
p { margin: 2pt 0; }
.muted, th { color: ${palette.muted}; font-size: 8.5pt; font-weight: normal; }
.whole, tr { break-inside: avoid; }
.figures { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt; margin: 12pt 0 6pt; }
.figures div { padding: 8pt 10pt; border-radius: 6pt; background: ${palette.page}; }
.figures strong { font-size: 16pt; }
.notice { padding: 6pt 10pt; border-radius: 6pt; background: ${tones.warning.tint}; color: ${tones.warning.text}; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 3pt 5pt; border-bottom: 0.5pt solid ${palette.divider}; text-align: right; }
td { white-space: nowrap; }
.words { text-align: left; white-space: normal; overflow-wrap: anywhere; }
.slip { margin-bottom: 16pt; padding-bottom: 16pt; border-bottom: 1pt dashed ${palette.outline}; }
    .slip h1 { font-size: 15pt; }
    .total { display: flex; justify-content: space-between; padding: 6pt 5pt; font-size: 13pt; }
    .signature { margin-top: 14pt; text-align: right; }
    .note { white-space: pre-wrap; overflow-wrap: anywhere; }
    svg { width: 100%; font-size: 9px; fill: ${palette.muted}; }
`,
};
