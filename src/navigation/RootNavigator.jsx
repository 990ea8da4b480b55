import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useState } from 'react';

import { SheetProvider } from '../components';
import { CardEditorScreen } from '../screens/CardEditor';
import { CardHolderScreen } from '../screens/CardHolder';
import { FeedbackSync } from '../screens/Feedback/FeedbackSync';
import { FeedbackDetailScreen } from '../screens/FeedbackDetail';
import { FeedbackPhotoScreen } from '../screens/FeedbackPhoto';
import { FindGuestScreen } from '../screens/FindGuest';
import { ForgotPasswordScreen } from '../screens/ForgotPassword';
import { InviteMemberScreen } from '../screens/InviteMember';
import { NoLocationScreen } from '../screens/NoLocation';
import { PeerEditorScreen } from '../screens/PeerEditor';
import { PeersScreen } from '../screens/Peers';
import { ReplyEditorScreen } from '../screens/ReplyEditor';
import { ReplyStyleScreen } from '../screens/ReplyStyle';
import { ReviewDetailScreen } from '../screens/ReviewDetail';
import { ScanScreen } from '../screens/Scan';
import { SendUpdateScreen } from '../screens/SendUpdate';
import { SettingsScreen } from '../screens/Settings';
import { SignInScreen } from '../screens/SignIn';
import { TeamScreen } from '../screens/Team';
import { WeeklySummaryScreen } from '../screens/WeeklySummary';
import { useCurrentLocation, useMember, usePushRegistration } from '../session';
import { useTheme } from '../theme';
import { useAlerts } from './alerts/useAlerts';
import { OpenLinkScreen } from './links/OpenLinkScreen';
import { LocationOverlays } from './LocationOverlays';
import { renderLocationScope } from './LocationScope';
import { navigationRef } from './navigationRef';
import { TabNavigator } from './TabNavigator';
import { useRevokedLocationNotice } from './useRevokedLocationNotice';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const theme = useTheme();
  const member = useMember();
  const location = useCurrentLocation();
  const [isReady, setIsReady] = useState(false);
  useRevokedLocationNotice();
  usePushRegistration();
  useAlerts();

  function handleReady() {
    setIsReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer ref={navigationRef} theme={theme.navigation} onReady={handleReady}>
      {member && <FeedbackSync />}
      <SheetProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {!member && (
            <Stack.Group>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
            </Stack.Group>
          )}
          {member && !location && <Stack.Screen name="NoLocation" component={NoLocationScreen} />}
          {location && <Stack.Screen name="Tabs" component={TabNavigator} />}
          {location && (
            <Stack.Screen
              name="OpenLink"
              component={OpenLinkScreen}
              options={{ animation: 'none' }}
            />
          )}
          {location && (
            <Stack.Group screenLayout={renderLocationScope}>
              <Stack.Screen name="ReviewDetail" component={ReviewDetailScreen} />
              <Stack.Screen name="ReplyEditor" component={ReplyEditorScreen} />
              <Stack.Screen name="CardEditor" component={CardEditorScreen} />
              <Stack.Screen name="Scan" component={ScanScreen} />
              <Stack.Screen name="FindGuest" component={FindGuestScreen} />
              <Stack.Screen name="CardHolder" component={CardHolderScreen} />
              <Stack.Screen name="SendUpdate" component={SendUpdateScreen} />
              <Stack.Screen name="FeedbackDetail" component={FeedbackDetailScreen} />
              <Stack.Screen
                name="FeedbackPhoto"
                component={FeedbackPhotoScreen}
                // iOS 26 goes back on a swipe anywhere, which would take the drag of a zoomed photo.
                options={{ animation: 'fade', fullScreenGestureEnabled: false }}
              />
              <Stack.Screen name="Peers" component={PeersScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen name="WeeklySummary" component={WeeklySummaryScreen} />
            </Stack.Group>
          )}
          {location?.isOwner && (
            <Stack.Group screenLayout={renderLocationScope}>
              <Stack.Screen name="PeerEditor" component={PeerEditorScreen} />
              <Stack.Screen name="ReplyStyle" component={ReplyStyleScreen} />
              <Stack.Screen name="Team" component={TeamScreen} />
              <Stack.Screen name="InviteMember" component={InviteMemberScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
        {isReady && location && <LocationOverlays />}
      </SheetProvider>
    </NavigationContainer>
  );
}
