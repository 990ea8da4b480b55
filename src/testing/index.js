export { buildMember, buildPage, buildReview, RIVERSIDE, UPTOWN } from './builders';
export { createFakeServer, getRequestBodies } from './fakeServer';
export { enterText, press, renderApp } from './renderApp';
