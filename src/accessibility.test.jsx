import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from './navigation/navigationRef';
import {
  buildMember,
  buildReview,
  createFakeNotifications,
  createFakeServer,
  press,
  renderApp,
  RIVERSIDE,
  UPTOWN,
} from './testing';
import { buildCase, openCase, openFeedbackTab } from './testing/fakeFeedback';
import { advanceTime, buildStampEvent, openHolder, openLoyalty } from './testing/fakeLoyalty';
import {
  buildPeer,
  buildStats,
  buildTopic,
  createReputationServer,
} from './testing/fakeReputation';
import { createSettingsServer } from './testing/fakeSettings';

const openSignIn = () => renderApp({ isSignedIn: false });
const openCaseWithPhoto = () => openCase({ photoStatus: 'ready' });
const openHolderWithHistory = () => openHolder({ events: [buildStampEvent()] });

function openReviews() {
  const member = buildMember({ locations: [RIVERSIDE, UPTOWN] });
  const reviews = [buildReview({ translatedText: 'A translation' })];
  return renderApp({ server: createFakeServer({ member, reviews, googleStatus: 'lost' }) });
}

async function openReputation() {
  const server = createReputationServer({
    stats: buildStats({ months: { '2027-01': { avgRating: 4.5, reviewCount: 2 } } }),
    topics: [buildTopic('food', 'praise', 3)],
    peers: [buildPeer()],
  });
  await renderApp({ server });
  await press('Reputation', 'tab');
}

async function openSettings() {
  await renderApp({ server: createSettingsServer() });
  await press('Settings');
}

const openNoLocation = () =>
  renderApp({ server: createFakeServer({ member: buildMember({ locations: [] }) }) });
const openPermissionPrompt = () =>
  renderApp({ notifications: createFakeNotifications({ permission: 'undetermined' }) });

/** Rows of `[routeName, state, openScreen, namesOfButtonsToPress]`. */
const SCREEN_STATES = [
  ['SignIn', 'form', openSignIn, []],
  ['ForgotPassword', 'form', openSignIn, ['Forgot password?']],
  ['NoLocation', 'message', openNoLocation, []],
  ['Reviews', 'location sheet', openReviews, [/^Switch location/]],
  ['Reviews', 'permission sheet', openPermissionPrompt, []],
  ['Reviews', 'topic filter', openReputation, [/^Food/]],
  ['ReviewDetail', 'suggestion', openReviews, [/^Maya Keller/]],
  ['ReplyEditor', 'form', openReviews, [/^Maya Keller/, 'Edit']],
  ['Feedback', 'QR sheet', () => openFeedbackTab({ cases: [buildCase()] }), [/^Ask for.*share/]],
  ['FeedbackDetail', 'dialog', openCaseWithPhoto, ['Close case']],
  ['FeedbackPhoto', 'photo', openCaseWithPhoto, ['Open the guest’s photo']],
  ['Loyalty', 'QR sheet', openLoyalty, [/^Invite a guest/]],
  ['CardEditor', 'form', openLoyalty, ['Edit card']],
  ['SendUpdate', 'form', openLoyalty, [/^Send update/]],
  ['FindGuest', 'results', openLoyalty, [/^Find a guest/]],
  ['Scan', 'viewfinder', openLoyalty, ['Scan']],
  ['CardHolder', 'owner menu', openHolderWithHistory, ['+1 stamp', 'Manage card']],
  ['Reputation', 'topic sheet', openReputation, ['All topics']],
  ['Peers', 'list', openReputation, [/^Compare with/]],
  ['PeerEditor', 'form', openReputation, [/^Compare with/, /^Casa Lumina/]],
  ['Settings', 'toggles', openSettings, []],
  ['WeeklySummary', 'figures', openSettings, [/^Latest weekly summary/]],
  ['ReplyStyle', 'form', openSettings, [/^Reply style/]],
  ['Team', 'member sheet', openSettings, [/^Team/, /^Marco Silva/]],
  ['InviteMember', 'form', openSettings, [/^Team/, 'Invite a member']],
];

/** A pressable with `accessible={false}` only enlarges the touch target of a control inside it. */
function isControl({ type, props }) {
  const isHostElement = typeof type === 'string';
  const isInteractive = props.onClick || props.onChange || props.onChangeText;
  return isHostElement && isInteractive && props.accessible !== false;
}

function describeControl({ type, props }) {
  return {
    role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
    label: props['aria-label'] ?? props.accessibilityLabel,
  };
}

test.each(SCREEN_STATES)(
  'every control of %s (%s) has a role and a label',
  async (routeName, _state, openScreen, buttonNames) => {
    await openScreen();
    for (const name of buttonNames) {
      await press(name);
    }
    await advanceTime(100);

    const controls = screen.UNSAFE_root.findAll(isControl).map(describeControl);

    expect(navigationRef.getCurrentRoute().name).toBe(routeName);
    expect(controls).not.toHaveLength(0);
    expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
  },
);

test('every screen of an owner is in SCREEN_STATES', async () => {
  await renderApp();
  const checkedNames = SCREEN_STATES.map(([routeName]) => routeName);

  const { routeNames } = navigationRef.getRootState();

  // Tabs is a navigator, and OpenLink has no control.
  expect(routeNames.filter((name) => !checkedNames.includes(name))).toEqual(['Tabs', 'OpenLink']);
});

test('a field’s error is spoken', async () => {
  await openSignIn();

  await press('Sign in');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter your password');
});

test('a dialog hides the screen behind it from screen readers', async () => {
  await openCase();

  await press('Close case');

  expect(screen.getByLabelText('Notes', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Notes')).toBeNull();
});
