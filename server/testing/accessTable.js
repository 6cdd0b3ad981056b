import { TARIFA } from './client.js';

// Every route, with a well-formed request and the answer that each role must get:
// "ok" or a refusal's code. `rest` stands for the roles that a row does not name.
// Names in braces come from scene.js.

/** The owner comes last, since their call may remove what the others ask for. */
export const ROLES = [
  'visitor',
  'suspended',
  'blocked',
  'stranger',
  'moderator',
  'buyer',
  'owner',
];

const all = rest => ({ rest });
// Suspending ends the sign-in, and a dead token is refused wherever tokens count.
const anyone = (rest, roles) => ({ suspended: 'unauthorized', rest, ...roles });
const members = (rest, roles) =>
  anyone(rest, { visitor: 'unauthorized', ...roles });

const OPEN = all('ok');
const GONE = all('not_found');
const PUBLIC = anyone('ok');
const MEMBERS = members('ok');
const MODERATORS = members('forbidden', { moderator: 'ok' });
const SHOWN = anyone('ok', { blocked: 'not_found' });
const WITHDRAWN = anyone('not_found', { owner: 'ok' });
const OWNER_CHANGES = members('forbidden', {
  blocked: 'not_found',
  owner: 'ok',
});
const OWNER_KNOWS = members('not_found', { owner: 'ok' });
const PARTICIPANTS = members('not_found', { buyer: 'ok', owner: 'ok' });
const CONTACTS = members('ok', { blocked: 'blocked', owner: 'forbidden' });
const SEEN_BY_OTHERS = members('ok', {
  blocked: 'not_found',
  owner: 'forbidden',
});
const NOT_ONESELF = members('ok', { owner: 'forbidden' });

const CENTRE = { lat: 36, lng: -5.6 };
const BOUNDS = { west: -6, south: 35, east: -5, north: 37 };
const REPORT = { reason: 'scam', note: 'Asks for money up front' };
const EMAIL = 'newcomer@test.example';
const WANTED = {
  type: 'wanted',
  category: 'kite',
  title: 'Looking for a 9 m kite',
  price: 50000,
  currency: 'EUR',
  location: TARIFA,
  facts: {},
};
const SELL = {
  ...WANTED,
  type: 'sell',
  condition: 'good',
  photos: [{ key: '{photoKey}' }],
};

const PAGES = [
  ['GET /', OPEN],
  ['GET /app', OPEN],
  ['GET /app/{screen}', OPEN],
  ['GET /app/assets/{asset}', OPEN],
  ['GET /app/serviceWorker.js', OPEN],
  ['GET /page.css', OPEN],
  ['GET /health', OPEN],
  ['GET /config', OPEN],
  ['GET /openapi.json', OPEN],
  ['GET /.well-known/apple-app-site-association', GONE],
  ['GET /.well-known/assetlinks.json', GONE],
  ['GET /l/{active}', OPEN],
  ['GET /l/{sold}', OPEN],
  ['GET /l/{paused}', GONE],
  ['GET /l/{expired}', GONE],
  ['GET /l/{hidden}', GONE],
  ['GET /l/{deleted}', GONE],
  ['GET /l/{ofSuspended}', GONE],
  ['GET /u/{owner}', OPEN],
  ['GET /u/{shop}', OPEN],
  ['GET /u/{suspended}', GONE],
  ['GET /moderation', OPEN],
  ['GET /moderation/', OPEN],
  ['GET /moderation/texts', OPEN],
  ['GET /moderation/files/{consoleFile}', OPEN],
  ...['GET', 'POST'].map(method => [
    `${method} /unsubscribe`,
    all('validation'),
    { user: '{owner}', kinds: 'messages', signature: 'forged' },
  ]),
];

const ACCOUNTS = [
  ['POST /auth/code/request', OPEN, { email: EMAIL }],
  ['POST /auth/code/verify', OPEN, { email: EMAIL, code: '000000' }],
  [
    'POST /auth/code/verify',
    all('forbidden'),
    { email: '{suspendedEmail}', code: '000000' },
  ],
  // No provider is set up, so no token is looked into.
  [
    'POST /auth/social',
    all('validation'),
    { provider: 'apple', token: 'a.b.c' },
  ],
  ['POST /auth/refresh', OPEN, { refreshToken: '{refreshToken}' }],
  [
    'POST /auth/refresh',
    all('unauthorized'),
    { refreshToken: '{suspendedRefreshToken}' },
  ],
  ['POST /auth/sign-out', MEMBERS],
  ['POST /usage', PUBLIC, { installId: 'a'.repeat(32), name: 'link_shared' }],
  ['GET /me', MEMBERS],
  [
    'PATCH /me',
    MEMBERS,
    { bio: 'Rides daily', homeSpot: TARIFA, notifications: { messages: true } },
  ],
  [
    'PATCH /me',
    members('validation', { owner: 'ok' }),
    { avatarKey: '{photoKey}' },
  ],
  ['DELETE /me', MEMBERS],
  ['POST /media', MEMBERS],
  ['GET /media/{photoKey}.jpg', OPEN],
  ['GET /media/{chatPhotoKey}.jpg', GONE],
  ['GET /media/{chatPhotoKey}.thumb.jpg', GONE],
];

const FINDING = [
  ['GET /places', OPEN, { q: 'Tarifa', ...CENTRE }],
  ['GET /places/nearest', OPEN, CENTRE],
  ['GET /places/labels', OPEN, BOUNDS],
  ['GET /listings', PUBLIC],
  ['GET /listings', PUBLIC, { ...CENTRE, q: 'kite', sort: 'distance' }],
  ['GET /listings', PUBLIC, { ...BOUNDS, sort: 'price' }],
  ['GET /listings/facets', PUBLIC, CENTRE],
  ['GET /listings/map', PUBLIC, BOUNDS],
  ['GET /listings/nearby', PUBLIC, CENTRE],
  ['GET /listings/{active}', SHOWN, CENTRE],
  ['GET /listings/{sold}', SHOWN],
  ['GET /listings/{paused}', { ...WITHDRAWN, buyer: 'ok' }],
  ['GET /listings/{expired}', WITHDRAWN],
  ['GET /listings/{hidden}', WITHDRAWN],
  ['GET /listings/{deleted}', anyone('not_found')],
  ['GET /listings/{ofSuspended}', anyone('not_found')],
  ['GET /listings/{active}/matches', SHOWN],
  ['GET /listings/{wanted}/matches', SHOWN],
  ['GET /listings/{hidden}/matches', WITHDRAWN],
  ['GET /me/matches', MEMBERS],
  ['GET /me/matches/unseen', MEMBERS],
  ['POST /me/matches/seen', MEMBERS],
  ['GET /me/saves', MEMBERS, CENTRE],
  ['GET /me/saves/ids', MEMBERS],
  ['PUT /saves/{active}', SEEN_BY_OTHERS],
  ['PUT /saves/{hidden}', members('not_found', { owner: 'forbidden' })],
  ['DELETE /saves/{active}', MEMBERS],
];

const SELLING = [
  ['POST /listings', MEMBERS, WANTED],
  ['POST /listings', members('validation', { owner: 'ok' }), SELL],
  ['PATCH /listings/{active}', OWNER_CHANGES, SELL],
  ['PATCH /listings/{active}', OWNER_CHANGES, { status: 'sold' }],
  ['PATCH /listings/{expired}', OWNER_KNOWS, { status: 'active' }],
  [
    'PATCH /listings/{hidden}',
    members('not_found', { owner: 'state' }),
    { status: 'active' },
  ],
  ['DELETE /listings/{active}', OWNER_CHANGES],
  ['DELETE /listings/{hidden}', OWNER_KNOWS],
  ['GET /listings/{sold}/enquirers', OWNER_CHANGES],
  ['GET /listings/{hidden}/enquirers', OWNER_KNOWS],
  ['GET /listings/{hidden}/hiding', OWNER_KNOWS],
  ['GET /me/listings', MEMBERS],
  ['GET /me/listings/summary', MEMBERS],
  ['POST /me/listings/renew', MEMBERS],
  [
    'POST /listings/{sold}/ratings',
    { ...OWNER_CHANGES, buyer: 'ok' },
    { stars: 5 },
  ],
  ['GET /listings/{sold}/ratings/mine', MEMBERS],
  ['GET /me/ratings/pending', MEMBERS],
];

const PEOPLE = [
  ['GET /users', PUBLIC, CENTRE],
  ['GET /users/map', PUBLIC, BOUNDS],
  ['GET /users/{owner}', PUBLIC, CENTRE],
  ['GET /users/{shop}', PUBLIC, CENTRE],
  ['GET /users/{suspended}', anyone('not_found')],
  ['GET /users/{owner}/listings', PUBLIC, CENTRE],
  ['GET /users/{suspended}/listings', anyone('not_found')],
  ['GET /users/{owner}/ratings', PUBLIC],
  ['PUT /follows/{owner}', CONTACTS],
  ['DELETE /follows/{owner}', MEMBERS],
  ['GET /me/follows', MEMBERS],
  ['GET /me/follows/ids', MEMBERS],
  ['GET /me/follows/listings', MEMBERS, CENTRE],
  ['GET /me/follows/new', MEMBERS],
  ['POST /me/follows/seen', MEMBERS, { until: '2030-01-01T00:00:00Z' }],
  ['GET /me/followers', MEMBERS],
  ['PUT /blocks/{owner}', NOT_ONESELF],
  ['DELETE /blocks/{owner}', MEMBERS],
  ['GET /me/blocks', MEMBERS],
];

const CHAT = [
  ['GET /ws', MEMBERS],
  ['POST /conversations', CONTACTS, { listingId: '{active}' }],
  ['POST /conversations', CONTACTS, { userId: '{owner}' }],
  [
    'POST /conversations',
    { ...CONTACTS, rest: 'sold', buyer: 'ok' },
    { listingId: '{sold}' },
  ],
  [
    'POST /conversations',
    { ...CONTACTS, rest: 'not_found' },
    { listingId: '{hidden}' },
  ],
  ['GET /conversations', MEMBERS],
  ['GET /conversations/unread', MEMBERS],
  ['GET /conversations/{chat}', PARTICIPANTS],
  ['GET /conversations/{chat}/messages', PARTICIPANTS],
  ['POST /conversations/{chat}/read', PARTICIPANTS, { seq: 1 }],
  ['GET /messages/{message}/photo', PARTICIPANTS],
  [
    'GET /messages/{reportedMessage}/photo',
    { ...PARTICIPANTS, moderator: 'ok' },
  ],
];

const MODERATION = [
  // The third report hides the listing, but not from its owner.
  ['POST /listings/{active}/report', SEEN_BY_OTHERS, REPORT],
  ['POST /users/{owner}/report', NOT_ONESELF, REPORT],
  [
    'POST /messages/{message}/report',
    { ...PARTICIPANTS, owner: 'forbidden' },
    REPORT,
  ],
  ['GET /moderation/cases', MODERATORS],
  ['GET /moderation/log', MODERATORS],
  ['GET /moderation/usage', MODERATORS],
  [
    'POST /moderation/decisions',
    MODERATORS,
    { action: 'hide', targetType: 'listing', targetId: '{active}' },
  ],
];

/** Rows of `{name, method, path, answers}` with a `query` or a `body`. */
export const ACCESS_TABLE = [
  PAGES,
  ACCOUNTS,
  FINDING,
  SELLING,
  PEOPLE,
  CHAT,
  MODERATION,
]
  .flat()
  .map(([name, answers, input]) => {
    const [method, path] = name.split(' ');
    const inQuery = method === 'GET' || path === '/unsubscribe';
    return { name, method, path, answers, [inQuery ? 'query' : 'body']: input };
  });

/** Who may send `message:send` into which conversation. */
export const MESSAGE_TABLE = {
  chat: { rest: 'not_found', buyer: 'ok', owner: 'ok' },
  blockedChat: { rest: 'not_found', blocked: 'blocked', owner: 'blocked' },
};

/** A route's pattern or a row's path with its parameters blanked, so that the two compare. */
export const shapeOf = (method, path) =>
  `${method.toUpperCase()} ${path.replace(/[:{*][^/]*/g, '_')}`;
