import { isSignedIn, read, signOut } from './api.js';
import { caseCard } from './caseCard.js';
import { el, form, nameOf, t, timeOf } from './dom.js';
import { signInForm } from './signIn.js';

const OUTCOME_MS = 4000;

function logEntry(entry) {
  const who = entry.moderator
    ? nameOf(entry.moderator.email)
    : t('report.console.automatic');
  const subject = [
    entry.listingTitle ?? t(`report.console.target.${entry.targetType}`),
    nameOf(entry.authorName),
  ];
  return el(
    'article',
    { className: 'card entry' },
    el('strong', {}, t(`report.console.done.${entry.action}`)),
    el('p', {}, subject.join(' · ')),
    entry.note && el('p', {}, entry.note),
    el('p', { className: 'muted' }, `${who} · ${timeOf(entry.createdAt)}`),
  );
}

const usageEntry = ({ name, screen, count, devices }) =>
  el(
    'article',
    { className: 'card entry' },
    el('strong', {}, t(`report.console.event.${name}`, { screen })),
    el(
      'p',
      { className: 'muted' },
      t('report.console.counts', { events: count, devices }),
    ),
  );

const outcome = el('p', { role: 'status' });
let outcomeTimer;

// It floats over the next case's buttons, so it must not stay.
function tell(text) {
  clearTimeout(outcomeTimer);
  outcome.textContent = text;
  outcomeTimer = setTimeout(() => outcome.replaceChildren(), OUTCOME_MS);
}

/** Takes one case away, and leaves the others with their notes and place on the page. */
async function onDecided(card, text) {
  const next = card.nextElementSibling;
  card.remove();
  tell(text);
  next?.focus({ preventScroll: true });
  if (!document.querySelector('article')) {
    await showView();
  }
}

const cases = view => ({
  path: `/moderation/cases?view=${view}`,
  draw: item => caseCard(item, onDecided),
});

const VIEWS = {
  open: cases('open'),
  hidden: cases('hidden'),
  suspended: cases('suspended'),
  log: { path: '/moderation/log', draw: logEntry },
  usage: { path: '/moderation/usage', draw: usageEntry },
};

const chosenView = () =>
  Object.keys(VIEWS).find(name => location.hash === `#${name}`) ?? 'open';

const show = (...children) =>
  document
    .querySelector('main')
    .replaceChildren(
      el(
        'div',
        { className: 'line top' },
        el('h1', {}, t('report.console.title')),
        isSignedIn() &&
          buttonForm(t('report.console.signOut'), () =>
            signOut().then(openView),
          ),
      ),
      ...children,
    );

const buttonForm = (label, action) =>
  form('stack', action, el('button', { className: 'secondary' }, label));

/** One page of a view, ending in the button that brings the next. */
async function pageOf(view, cursor) {
  const url = new URL(view.path, location.origin);
  if (cursor) {
    url.searchParams.set('cursor', cursor);
  }
  const { items, nextCursor } = await read(url);
  const more = buttonForm(t('report.console.more'), async () =>
    more.replaceWith(...(await pageOf(view, nextCursor))),
  );
  return [...items.map(view.draw), ...(nextCursor ? [more] : [])];
}

const navigation = chosen =>
  el(
    'nav',
    { className: 'line' },
    Object.keys(VIEWS).map(name =>
      el(
        'a',
        {
          href: `#${name}`,
          className: name === chosen ? 'button' : 'button secondary',
          ariaCurrent: name === chosen ? 'page' : null,
          onclick: name === chosen ? openView : null,
        },
        t(`report.console.view.${name}`),
      ),
    ),
  );

async function showFailure(error) {
  if (error.code === 'forbidden' || error.code === 'unauthorized') {
    await signOut();
    const notice =
      error.code === 'forbidden' ? 'report.console.notAllowed' : 'auth.expired';
    show(signInForm(t(notice), showView));
  } else {
    show(
      el('p', { role: 'alert' }, error.message),
      buttonForm(t('common.retry'), showView),
    );
  }
}

async function showView() {
  if (!isSignedIn()) {
    show(signInForm(null, showView));
    return;
  }
  const name = chosenView();
  try {
    const page = await pageOf(VIEWS[name]);
    const empty = el(
      'p',
      { className: 'card' },
      t(`report.console.empty.${name}`),
    );
    // The moderator may have moved on while this one loaded.
    if (name === chosenView()) {
      show(navigation(name), ...(page.length > 0 ? page : [empty]));
    }
  } catch (error) {
    await showFailure(error);
  }
}

function openView() {
  outcome.textContent = '';
  return showView();
}

document.body.append(outcome);
addEventListener('hashchange', openView);
openView();
