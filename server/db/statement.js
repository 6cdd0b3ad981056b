import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isPostgres } from './connect.js';

// Hand-written SQL for hot paths, where building a query with Kysely costs more
// than running it. Values are always parameters.

const VALUE = '?';
const LIST = 'in ??';

class Piece {
  constructor(text, values) {
    this.text = text;
    this.values = values;
  }
}

/** A template tag for SQL. It takes values and other pieces. */
export function piece(strings, ...parts) {
  let text = strings[0];
  const values = [];
  for (let index = 0; index < parts.length; index += 1) {
    const part = parts[index];
    if (part instanceof Piece) {
      text += part.text;
      values.push(...part.values);
    } else {
      text += VALUE;
      values.push(part);
    }
    text += strings[index + 1];
  }
  return new Piece(text, values);
}

/** SQL that the code itself wrote. Never pass input here. */
export const trusted = text => new Piece(String(text), []);

export const ALWAYS = trusted('1 = 1');

/** `in (…)` for a list of any length, as one parameter, so that the statement stays the same. */
export const inList = values => new Piece(LIST, [values]);

/** `in (…)` for a query of few rows. PostgreSQL might expect many, and scan the whole table. */
export const inFewRows = ({ db }, query) =>
  isPostgres(db) ? piece`= any(array(${query}))` : piece`in (${query})`;

export const joined = (pieces, separator) =>
  new Piece(
    pieces.map(part => part.text).join(separator),
    [].concat(...pieces.map(part => part.values)),
  );

const MARKS = /in \?\?|\?/g;
// PostgreSQL keeps a named statement for as long as its connection lives.
const MOST_NAMED = 200;

const names = new Map();

/** What the pg driver takes in place of a text, so that it is parsed and planned once. */
function named(text) {
  if (!names.has(text) && names.size < MOST_NAMED) {
    names.set(text, `statement_${names.size}`);
  }
  return { text, name: names.get(text) };
}

const dialect = ({ list, value, encodeList, prepared }) => ({
  list,
  prepared,
  encode: each => (Array.isArray(each) ? encodeList(each) : each),
  texts: new LRUCache({
    max: 500,
    memoMethod(text) {
      let count = 0;
      return text.replace(MARKS, mark => {
        const parameter = value((count += 1));
        return mark === LIST ? list.join(parameter) : parameter;
      });
    },
  }),
});

const SQLITE = dialect({
  value: () => '?',
  list: ['in (select value from json_each(', '))'],
  encodeList: JSON.stringify,
  prepared: text => text,
});
const POSTGRES = dialect({
  value: number => `$${number}`,
  list: ['= any(', ')'],
  encodeList: values => values,
  prepared: named,
});

const dialectOf = db => (isPostgres(db) ? POSTGRES : SQLITE);

/** Runs a piece on the context's connection or transaction, and returns its rows. */
export async function runStatement({ db }, { text, values }) {
  const { texts, encode, prepared } = dialectOf(db);
  const { rows } = await db.getExecutor().executeQuery({
    sql: prepared(texts.memo(text)),
    parameters: values.map(encode),
  });
  return rows;
}

/** A piece as an expression inside a Kysely query. */
export function asExpression({ db }, { text, values }) {
  const { list, encode } = dialectOf(db);
  const strings = text.replaceAll(LIST, list.join(VALUE)).split(VALUE);
  return sql(strings, ...values.map(encode));
}
