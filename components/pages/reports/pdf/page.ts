import { i18n } from '@/locales';

import { html, type Html } from './html';
import { styles } from './styles';

/** A whole document, ready to print. */
export const printedPage = (title: string, body: Html | Html[]) =>
  html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;

export const printedHeader = (above: string, title: string, below: string) =>
  html`<header>
    <p class="muted">${above}</p>
    <h1>${title}</h1>
    <p>${below}</p>
  </header>`;

export const printedFigures = (
  figures: { label: string; value: string; unit?: string; hint?: string }[],
) =>
  html`<div class="figures">
    ${figures.map(
      ({ label, value, unit = '', hint = '' }) =>
        html`<div>
          <p class="muted">${label}</p>
          <strong>${value}</strong> <span class="muted">${unit}</span>
          <p class="muted">${hint}</p>
        </div>`,
    )}
  </div>`;
