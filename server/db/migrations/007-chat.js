import {
  createIndex,
  createNumberedTable,
  referenceTo,
  required,
  startingAt,
} from '../columns.js';

export async function up(db) {
  await createNumberedTable(db, 'conversations')
    // Null for a general question.
    .addColumn('listing_id', 'bigint', column =>
      column.references('listings.id'),
    )
    .addColumn('starter_id', 'bigint', referenceTo('users'))
    .addColumn('recipient_id', 'bigint', referenceTo('users'))
    // Both user ids, set for a general question only: a pair has one, whoever asks.
    .addColumn('pair', 'text', column => column.unique())
    .addColumn('last_seq', 'integer', startingAt(0))
    .addColumn('created_at', 'bigint', required)
    .addUniqueConstraint('conversations_listing', ['listing_id', 'starter_id'])
    .execute();

  // A conversation as each of its two people has it.
  await db.schema
    .createTable('participants')
    .addColumn('conversation_id', 'bigint', referenceTo('conversations'))
    .addColumn('user_id', 'bigint', referenceTo('users'))
    .addColumn('other_id', 'bigint', referenceTo('users'))
    .addColumn('read_seq', 'integer', startingAt(0))
    .addColumn('unread', 'integer', startingAt(0))
    // Its place in the inbox; null for the recipient until the first message.
    .addColumn('active_at', 'bigint')
    .addPrimaryKeyConstraint('participants_key', ['conversation_id', 'user_id'])
    .execute();
  await createIndex(db, 'participants', [
    'user_id',
    'active_at',
    'conversation_id',
  ]).execute();
  await createIndex(db, 'participants', ['user_id', 'unread']).execute();

  await createNumberedTable(db, 'messages')
    .addColumn('conversation_id', 'bigint', referenceTo('conversations'))
    .addColumn('sender_id', 'bigint', referenceTo('users'))
    .addColumn('seq', 'integer', required)
    // Empty for a photo.
    .addColumn('text', 'text', required)
    // No reference: the message outlives its upload when the sender's account is deleted.
    .addColumn('photo_key', 'text')
    .addColumn('client_id', 'text', required)
    .addColumn('sent_at', 'bigint', required)
    .addUniqueConstraint('messages_order', ['conversation_id', 'seq'])
    .addUniqueConstraint('messages_once', ['sender_id', 'client_id'])
    .execute();
}
