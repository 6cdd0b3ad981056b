import { INBOX_FILTERS, inboxRows } from './inboxRows';

const ME = '1';

const conversation = (id, listing, unread = 0) => ({
  id,
  other: { id: '2' },
  listing: listing && { id, ...listing },
  lastSeq: 1,
  lastMessageAt: `2026-05-0${id}T10:00:00Z`,
  unread: { [ME]: unread },
});

const CONVERSATIONS = [
  conversation('5', { type: 'sell', ownerId: ME }, 2),
  conversation('4', { type: 'wanted', ownerId: '2' }),
  conversation('3', { type: 'sell', ownerId: '2' }),
  conversation('2', { type: 'wanted', ownerId: ME }),
  conversation('1', null, 1),
];
const idsOf = rows => rows.map(row => row.conversation.id);

test.each([
  ['all', ['5', '4', '3', '2', '1']],
  ['unread', ['5', '1']],
  ['selling', ['5', '4']],
  ['buying', ['3', '2']],
])('the filter "%s"', (filter, ids) => {
  const rows = inboxRows(ME, CONVERSATIONS, [], {});
  expect(idsOf(rows.filter(INBOX_FILTERS[filter]))).toEqual(ids);
});

test('a pending conversation that the server already lists is one row, at the top', () => {
  const { other, listing } = CONVERSATIONS[2];
  const entry = {
    conversationId: 'to-2-3',
    conversation: { other, listing, lastSeq: 0 },
    queuedAt: Date.parse('2026-06-01'),
  };
  const rows = inboxRows(ME, CONVERSATIONS, [entry], {});
  expect(idsOf(rows)).toEqual(['3', '5', '4', '2', '1']);
  expect(rows[0].unsent).toBe(entry);
});
