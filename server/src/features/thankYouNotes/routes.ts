import type { Route } from '../../http/defineRoute.js';

export const thankYouNoteRoutes: Route[] = [];
