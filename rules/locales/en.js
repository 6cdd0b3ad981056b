import common from './en/common.js';
import nav from './en/nav.js';
import auth from './en/auth.js';
import gear from './en/gear.js';
import problem from './en/problem.js';
import refusal from './en/refusal.js';
import place from './en/place.js';
import feed from './en/feed.js';
import listing from './en/listing.js';
import browse from './en/browse.js';
import post from './en/post.js';
import picker from './en/picker.js';
import people from './en/people.js';
import chat from './en/chat.js';
import matches from './en/matches.js';
import settings from './en/settings.js';
import report from './en/report.js';
import mail from './en/mail.js';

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
