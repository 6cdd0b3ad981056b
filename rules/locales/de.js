import common from './de/common.js';
import nav from './de/nav.js';
import auth from './de/auth.js';
import gear from './de/gear.js';
import problem from './de/problem.js';
import refusal from './de/refusal.js';
import place from './de/place.js';
import feed from './de/feed.js';
import listing from './de/listing.js';
import browse from './de/browse.js';
import post from './de/post.js';
import picker from './de/picker.js';
import people from './de/people.js';
import chat from './de/chat.js';
import matches from './de/matches.js';
import settings from './de/settings.js';
import report from './de/report.js';
import mail from './de/mail.js';

export default {
  common,
  nav,
  auth,
  gear,
  problem,
  refusal,
  place,
  feed,
  listing,
  browse,
  post,
  picker,
  people,
  chat,
  matches,
  settings,
  report,
  mail,
};
