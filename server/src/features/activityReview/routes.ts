import type { Route } from '../../http/defineRoute.js';

export const activityReviewRoutes: Route[] = [];
