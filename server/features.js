import accountJobs from './accounts/jobs.js';
import accountRoutes from './accounts/routes.js';
import socialRoutes from './accounts/socialRoutes.js';
import unsubscribeRoutes from './accounts/unsubscribeRoutes.js';
import usageRoutes from './accounts/usageRoutes.js';
import chatJobs from './chat/jobs.js';
import chatRoutes from './chat/routes.js';
import serviceRoutes from './http/routes.js';
import webAppRoutes from './http/webAppRoutes.js';
import listingJobs from './listings/jobs.js';
import matchRoutes from './listings/matchRoutes.js';
import listingRoutes from './listings/routes.js';
import shareRoutes from './listings/shareRoutes.js';
import mediaJobs from './media/jobs.js';
import mediaRoutes from './media/routes.js';
import moderationRoutes from './moderation/routes.js';
import peopleRoutes from './people/routes.js';
import placeRoutes from './places/routes.js';
import searchJobs from './search/jobs.js';
import searchRoutes from './search/routes.js';
import workflowJobs from './workflows/jobs.js';
import workflowRoutes from './workflows/routes.js';

export const ROUTES = [
  serviceRoutes,
  webAppRoutes,
  mediaRoutes,
  placeRoutes,
  accountRoutes,
  socialRoutes,
  unsubscribeRoutes,
  usageRoutes,
  peopleRoutes,
  searchRoutes,
  listingRoutes,
  matchRoutes,
  shareRoutes,
  chatRoutes,
  moderationRoutes,
  workflowRoutes,
];

export const JOBS = {
  ...mediaJobs,
  ...accountJobs,
  ...searchJobs,
  ...listingJobs,
  ...chatJobs,
  ...workflowJobs,
};
