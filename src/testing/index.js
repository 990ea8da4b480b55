export { buildMember, buildPage, buildReview, buildReviewRow, RIVERSIDE, UPTOWN } from './builders';
export { createFakeNotifications } from './fakeNotifications';
export { createFakeServer, getRequestBodies } from './fakeServer';
export { enterText, press, renderApp, signIn } from './renderApp';
