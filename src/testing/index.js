export { buildMember, buildPage, buildReview, buildReviewRow, RIVERSIDE, UPTOWN } from './builders';
export { createFakeNotifications } from './fakeNotifications';
export { createFakeServer, getRequestBodies, NO_RESPONSE } from './fakeServer';
export { enterText, press, renderApp, signIn } from './renderApp';
