export const nameOf = (t, person) =>
  person.deleted ? t('chat.deletedUser') : person.displayName;

export const subjectOf = (t, { listing }) =>
  listing?.title ?? t('chat.general');

export function previewOf(t, conversation) {
  const { lastSenderId, lastMessagePreview, other } = conversation;
  const text = lastMessagePreview || t('chat.photo');
  return lastSenderId === other.id ? text : t('chat.inbox.own', { text });
}

const REASONS = {
  gone: 'chat.refusal.gone',
  forbidden: 'chat.refusal.gone',
  // Text is checked before it is queued, so only a photo can be invalid.
  validation: 'picker.unreadable',
  unreadable: 'picker.unreadable',
};

/** Why a message failed or a conversation is closed, from its code. */
export const reasonOf = (t, code) =>
  t([REASONS[code] ?? `refusal.${code}`, 'refusal.internal']);

const dayOf = time => new Date(time).toDateString();
export const isSameDay = (a, b) => dayOf(a) === dayOf(b);

export function dayLabel(t, format, time) {
  const today = new Date();
  const yesterday = new Date().setDate(today.getDate() - 1);
  if (isSameDay(time, today)) {
    return t('chat.thread.today');
  }
  if (isSameDay(time, yesterday)) {
    return t('chat.thread.yesterday');
  }
  const thisYear = format.year(time) === format.year(today);
  return thisYear ? format.day(time) : format.date(time);
}
