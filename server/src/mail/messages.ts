import {CODE_LIFETIME_MINUTES} from '../auth/codes.js';
import type {Locale} from '../profile/schemas.js';
import {TRANSLATIONS, type MessageText} from './translations.js';

export interface Message {
  subject: string;
  text: string;
  html: string;
}

// Mail clients support only inline styles.
const STYLES = {
  page: 'margin:0;padding:24px 16px;background:#F2F3F7;color:#171A2E;font:16px/1.5 -apple-system,Roboto,Helvetica,Arial,sans-serif',
  card: 'max-width:440px;margin:0 auto;background:#FFFFFF;border-radius:20px;overflow:hidden',
  brand:
    'padding:20px 24px;background:#111A4A;color:#F6D9A0;font-size:20px;font-weight:800',
  title: 'margin:0;font-size:22px;line-height:1.25',
  code: 'padding:16px;background:#F2F3F7;border-radius:15px;font-size:34px;font-weight:800;letter-spacing:6px;text-align:center',
  footer: 'margin:0;color:#5B6078;font-size:13px',
};

/** No part of a message comes from user input, so nothing needs escaping. */
function renderMessage(
  locale: Locale,
  {subject, body, footer}: MessageText,
  code?: string,
): Message {
  const codeHtml = code ? `<p style="${STYLES.code}">${code}</p>` : '';
  const html = `<!doctype html>
<html lang="${locale}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
<body style="${STYLES.page}">
<div style="${STYLES.card}">
<div style="${STYLES.brand}">Pelletry</div>
<div style="padding:24px">
<h1 style="${STYLES.title}">${subject}</h1>
<p>${body}</p>
${codeHtml}
<p style="${STYLES.footer}">${footer}</p>
</div>
</div>
</body>
</html>`;
  const text = [body, code, footer].filter(Boolean).join('\n\n');
  return {subject, text, html};
}

export function renderCodeMessage(
  purpose: 'verification' | 'reset',
  locale: Locale,
  code: string,
): Message {
  const translation = TRANSLATIONS[locale];
  const text = translation[purpose];
  const validity = translation.formatValidity(CODE_LIFETIME_MINUTES);
  return renderMessage(
    locale,
    {...text, body: `${text.body} ${validity}`},
    code,
  );
}

export function renderAccountExistsMessage(locale: Locale): Message {
  return renderMessage(locale, TRANSLATIONS[locale].accountExists);
}
