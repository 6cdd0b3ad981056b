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

const copyBlock = ({ title, details, text, photoUrls }, heading) =>
  el(
    'blockquote',
    { className: 'stack' },
    title !== heading && title && el('strong', {}, title),
    details.length > 0 && el('p', { className: 'muted' }, details.join(' · ')),
    text && el('p', { className: 'written' }, text),
    photoUrls.length > 0 &&
      el('div', { className: 'photos' }, photoUrls.map(photo)),
  );

const reportItem = report =>
  el(
    'li',
    {},
    el('strong', {}, t(`report.reason.${report.reason}`)),
    el(
      'span',
      { className: 'muted' },
      ` · ${nameOf(report.reporterName)} · ${timeOf(report.createdAt)}`,
      report.state !== 'open' &&
        ` · ${t(`report.console.state.${report.state}`)}`,
    ),
    report.note && el('p', { className: 'written' }, report.note),
  );

/** Each version of the thing, followed by the reports that saw it so. */
function versions(reports, heading) {
  const byCopy = Map.groupBy(reports, report => JSON.stringify(report.copy));
  return [...byCopy.values()].flatMap(same => [
    copyBlock(same[0].copy, heading),
    el('ul', {}, same.map(reportItem)),
  ]);
}

/** What can be decided, as `[action, label]`. */
function choicesFor({ listing, author, reports }) {
  const isOpen = reports.some(report => report.state === 'open');
  const isHidden = listing?.status === 'hidden';
  const isActive = author.status === 'active';
  return [
    isHidden ? ['restore'] : isOpen && ['dismiss'],
    listing && isOpen && ['hide', isHidden ? 'keepHidden' : 'hide'],
    isActive && ['suspend'],
    !isActive && (isOpen ? ['suspend', 'keepSuspended'] : ['reinstate']),
  ].filter(Boolean);
}

const actionButton = ([action, label = action]) =>
  el(
    'button',
    {
      value: action,
      className: DANGEROUS.includes(action) ? 'secondary danger' : 'secondary',
      // The second half of a double click would land on the next case.
      onclick(event) {
        if (event.detail > 1) {
          event.preventDefault();
        }
      },
    },
    t(`report.console.action.${label}`),
  );

const appLink = (path, text) =>
  el('a', { href: `/app/${path}`, target: '_blank' }, text);

/** Links to what the public can see of a case right now. */
function links({ targetId, listing, author }) {
  const isPublic = ['active', 'sold'].includes(listing?.status);
  return el(
    'p',
    { className: 'line links' },
    isPublic && appLink(`l/${targetId}`, t('report.console.openListing')),
    appLink(`u/${author.id}`, t('report.console.openProfile')),
  );
}

/** `onDecided(card, outcome)` gets a sentence that says what was done. */
export function caseCard(item, onDecided) {
  const { targetType, targetId, listing, author, reports } = item;
  const name = nameOf(author.displayName);
  const heading = listing?.title ?? name;
  const isActive = author.status === 'active';

  async function decide({ note }, { value: action }) {
    const asks = action === 'suspend' && isActive;
    if (asks && !confirm(t('report.console.askSuspend', { name }))) {
      return;
    }
    await call('/moderation/decisions', { action, targetType, targetId, note });
    const subject = ['suspend', 'reinstate'].includes(action) ? name : heading;
    await onDecided(card, `${t(`report.console.done.${action}`)}: ${subject}`);
  }

  const states = [
    listing?.status === 'hidden'
      ? t('report.console.view.hidden')
      : listing &&
        listing.status !== 'active' &&
        t(`common.status.${listing.status}`),
    !isActive && t('report.console.view.suspended'),
  ].filter(Boolean);
  const card = el(
    'article',
    { className: 'card', tabIndex: -1 },
    el(
      'p',
      { className: 'line' },
      el(
        'span',
        { className: 'tag' },
        t(`report.console.target.${targetType}`),
      ),
      states.map(state => el('span', { className: 'tag danger' }, state)),
      listing && el('span', { className: 'muted' }, name),
    ),
    el('h2', {}, heading),
    versions(reports, heading),
    listing?.edited && [
      el('h3', {}, t('report.console.edited')),
      copyBlock(listing.edited, heading),
    ],
    isActive && links(item),
    form(
      'stack',
      decide,
      // A disabled first button keeps Enter in the note from deciding the case.
      el('button', { disabled: true, hidden: true }),
      field(t('report.console.note'), { name: 'note', maxLength: 500 }),
      el(
        'div',
        { className: 'line choices' },
        choicesFor(item).map(actionButton),
      ),
    ),
  );
  return card;
}
