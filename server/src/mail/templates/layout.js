import escapeHtml from 'escape-html';

const COLORS = {
  text: '#003A60',
  textSecondary: '#33617C',
  header: '#92DDF6',
  card: '#DDF3FF',
  muted: '#F1F7FB',
  divider: '#E5EBEF',
};

const ALERT_STYLES = {
  warning: 'color:#8A5200;background:#FFF1D6',
  danger: 'color:#A31515;background:#FDE4E1',
};

const FONT_FAMILY = "Manrope,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const CODE_FONT_FAMILY = 'Menlo,Consolas,monospace';

/**
 * All values are plain text. This module escapes each one.
 * @typedef {object} EmailContent
 * @property {'en' | 'el'} language
 * @property {string} subject
 * @property {string} companyName
 * @property {string} heading
 * @property {{tone: 'warning' | 'danger', title: string, text: string} | null} [alert]
 * @property {string} introduction
 * @property {{label: string, value: string, isCode?: boolean}} highlight
 * @property {[label: string, value: string | null][]} details A null value omits the row.
 * @property {string} closing
 * @property {string[]} footerLines
 */

/** @typedef {{subject: string, text: string, html: string}} RenderedEmail */

// Mail clients ignore style sheets and most layout properties, hence tables and inline styles.
const renderTable = (style, rowsHtml) =>
  `<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${style}">
${rowsHtml}
</table>`;

const renderRow = (style, contentHtml) => `<tr><td style="${style}">\n${contentHtml}\n</td></tr>`;

const renderParagraph = (style, text) => `<p style="margin:0;${style}">${escapeHtml(text)}</p>`;

const renderPanel = (style, contentHtml) =>
  renderTable('margin-bottom:16px', renderRow(`border-radius:6px;${style}`, contentHtml));

const renderAlert = ({ tone, title, text }) =>
  renderPanel(
    `padding:12px 16px;${ALERT_STYLES[tone]}`,
    renderParagraph('font-weight:700', title) + renderParagraph('', text),
  );

const renderHighlight = ({ label, value, isCode }) =>
  renderPanel(
    `padding:18px 8px;text-align:center;background:${COLORS.card}`,
    renderParagraph(`font-size:14px;color:${COLORS.textSecondary}`, label) +
      renderParagraph(`font:700 28px/40px ${isCode ? CODE_FONT_FAMILY : FONT_FAMILY}`, value),
  );

const renderDetail = ([label, value]) => {
  const style = `padding:10px 0;vertical-align:top;border-bottom:1px solid ${COLORS.divider}`;
  return `<tr>
<td width="38%" style="${style};color:${COLORS.textSecondary}">${escapeHtml(label)}</td>
<td style="${style};text-align:right;font-weight:600">${escapeHtml(value)}</td>
</tr>`;
};

const renderCard = (content) => {
  const header = [
    renderParagraph('font-weight:600', content.companyName),
    `<h1 style="margin:4px 0 0;font-size:22px;line-height:30px">${escapeHtml(content.heading)}</h1>`,
  ];
  const body = [
    content.alert ? renderAlert(content.alert) : '',
    renderParagraph('padding-bottom:16px', content.introduction),
    renderHighlight(content.highlight),
    renderTable('', content.details.map(renderDetail).join('\n')),
    renderParagraph('padding-top:20px', content.closing),
  ];
  const footer = content.footerLines.map((line) =>
    renderParagraph(`font-size:13px;line-height:20px;color:${COLORS.textSecondary}`, line),
  );
  return renderTable(
    `max-width:560px;margin:0 auto;font:15px/22px ${FONT_FAMILY};color:${COLORS.text}`,
    [
      renderRow(
        `padding:20px;border-radius:6px 6px 0 0;background:${COLORS.header}`,
        header.join('\n'),
      ),
      renderRow('padding:20px;border-radius:0 0 6px 6px;background:#FFFFFF', body.join('\n')),
      renderRow('padding:16px 20px;text-align:center', footer.join('\n')),
    ].join('\n'),
  );
};

const renderHtml = (content) => `<!DOCTYPE html>
<html lang="${content.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light">
<title>${escapeHtml(content.subject)}</title>
</head>
<body style="margin:0;background:${COLORS.muted}">
${renderTable('word-break:break-word', renderRow('padding:20px 12px', renderCard(content)))}
</body>
</html>
`;

const renderText = (content) => {
  const { alert, highlight, details } = content;
  const facts = [[highlight.label, highlight.value], ...details];
  const paragraphs = [
    `${content.companyName}\n${content.heading}`,
    alert && `${alert.title}\n${alert.text}`,
    content.introduction,
    facts.map(([label, value]) => `${label}: ${value}`).join('\n'),
    content.closing,
    content.footerLines.join('\n'),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
};

/**
 * @param {EmailContent} emailContent
 * @returns {RenderedEmail}
 */
export const renderEmail = (emailContent) => {
  const details = emailContent.details.filter(([, value]) => value !== null);
  const content = { ...emailContent, details };
  return { subject: content.subject, text: renderText(content), html: renderHtml(content) };
};
