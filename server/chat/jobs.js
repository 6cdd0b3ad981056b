import { mailUnread } from './unreadMail.js';

export default { mailUnread: { run: mailUnread } };
