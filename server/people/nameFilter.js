import { sql } from 'kysely';
import { foldedWords } from '../../rules/text.js';

/**
 * A name search that ignores case, accents and punctuation. Neither database
 * folds accents, so `narrow` leaves the names beyond ASCII to `accepts`.
 */
export function nameFilter(q = '') {
  const words = [...new Set(foldedWords(q))];
  const found = words.map(word => sql`lower(display_name) like ${`%${word}%`}`);
  return {
    isSet: words.length > 0,
    narrow: query =>
      words.length === 0
        ? query
        : query.where(
            sql`(octet_length(display_name) > length(display_name)
              or (${sql.join(found, sql` and `)}))`,
          ),
    accepts({ display_name }) {
      if (words.length === 0) {
        return true;
      }
      const name = foldedWords(display_name).join(' ');
      return words.every(word => name.includes(word));
    },
  };
}
