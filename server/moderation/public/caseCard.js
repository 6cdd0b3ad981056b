import { call } from './api.js';
import { el, field, form, nameOf, t, timeOf } from './dom.js';

const DANGEROUS = ['hide', 'suspend'];

// A chat photo needs the moderator's token, which an <img> cannot send.
function photo(url) {
  const image = el('img', { alt: t('report.console.photo') });
  const link = el('a', { target: '_blank' }, image);
  call(url)
    .then(response => response.blob())
    .then(blob => {
      link.href = image.src = URL.createObjectURL(blob);
    })
    .catch(error => link.replaceWith(error.message));
  return link;
}

const copyBlock = ({ title, details, text, photoUrls }) =>
  el(
    'blockquote',
    { className: 'stack' },
    title && el('strong', {}, title),
    details.length > 0 && el('p', { className: 'muted' }, details.join(' · ')),
    text && el('p', { className: 'written' }, text),
    photoUrls.length > 0 &&
      el('div', { className: 'line photos' }, photoUrls.map(photo)),
  );

const reportItem = report =>
  el(
    'li',
    {},
    el('strong', {}, t(`report.reason.${report.reason}`)),
    el(
      'span',
      { className: 'muted' },
      ` · ${nameOf(report.reporterName)} · ${timeOf(report.createdAt)} · `,
      t(`report.console.state.${report.state}`),
    ),
    report.note && el('p', { className: 'written' }, report.note),
  );

/** Each version of the thing, followed by the reports that saw it so. */
function versions(reports) {
  const byCopy = Map.groupBy(reports, report => JSON.stringify(report.copy));
  return [...byCopy.values()].flatMap(same => [
    copyBlock(same[0].copy),
    el('ul', {}, same.map(reportItem)),
  ]);
}

function actionsFor({ listing, author, reports }) {
  const isOpen = reports.some(report => report.state === 'open');
  const isHidden = listing?.status === 'hidden';
  return [
    isHidden ? 'restore' : isOpen && 'dismiss',
    listing && isOpen && 'hide',
    author.status === 'active' ? 'suspend' : 'reinstate',
  ].filter(Boolean);
}

function actionButton(action, { listing }) {
  const isHidden = listing?.status === 'hidden';
  const label = action === 'hide' && isHidden ? 'keepHidden' : action;
  return el(
    'button',
    {
      value: action,
      className: DANGEROUS.includes(action) ? 'danger' : 'secondary',
    },
    t(`report.console.action.${label}`),
  );
}

export function caseCard(item, onDecided) {
  const { targetType, targetId, listing, author, reports } = item;
  async function decide({ note }, { value: action }) {
    if (action === 'suspend' && !confirm(t('report.console.askSuspend'))) {
      return;
    }
    await call('/moderation/decisions', { action, targetType, targetId, note });
    await onDecided();
  }
  const states = [
    `${t(`report.console.target.${targetType}`)} ${targetId}`,
    listing && nameOf(author.displayName),
    listing && t(`common.status.${listing.status}`),
    author.status === 'suspended' && t('report.console.view.suspended'),
  ];
  return el(
    'article',
    { className: 'card' },
    el('h2', {}, listing?.title ?? nameOf(author.displayName)),
    el('p', { className: 'muted' }, states.filter(Boolean).join(' · ')),
    versions(reports),
    form(
      'stack',
      decide,
      // A disabled first button keeps Enter in the note from deciding the case.
      el('button', { disabled: true, hidden: true }),
      field(t('report.console.note'), { name: 'note', maxLength: 500 }),
      el(
        'div',
        { className: 'line' },
        actionsFor(item).map(action => actionButton(action, item)),
      ),
    ),
  );
}
