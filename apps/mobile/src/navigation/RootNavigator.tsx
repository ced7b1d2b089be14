import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { use, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { api } from '../api/api';
import { SheetProvider } from '../components/SheetProvider';
import { CodeScreen } from '../features/auth/CodeScreen';
import { SignInScreen } from '../features/auth/SignInScreen';
import { GuidelinesScreen } from '../features/legal/GuidelinesScreen';
import { PrivacyScreen } from '../features/legal/PrivacyScreen';
import { OnboardingScreen } from '../features/onboarding/OnboardingScreen';
import { PasskeyOfferScreen } from '../features/onboarding/PasskeyOfferScreen';
import { AccountContext } from '../hooks/useAccount';
import { useAppSelector } from '../store/hooks';
import { selectAccount } from '../store/sessionSlice';
import type { RootState } from '../store/types';
import { ColorSchemeContext, useColors } from '../theme/theme';
import { durations } from '../theme/tokens';
import { createMemberScreens } from './memberScreens';
import { RootStack } from './navigators';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './useDeepLinks';

function createScreensByStage(isMotionReduced: boolean) {
  return {
    signedOut: (
      <>
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="Code" component={CodeScreen} />
      </>
    ),
    onboarding: <RootStack.Screen name="Onboarding" component={OnboardingScreen} />,
    passkeyOffer: <RootStack.Screen name="PasskeyOffer" component={PasskeyOfferScreen} />,
    member: (
      <>
        <RootStack.Screen name="Tabs" component={TabNavigator} />
        {createMemberScreens({ isMotionReduced })}
      </>
    ),
  };
}

function selectStage(state: RootState) {
  const account = selectAccount(state);
  if (!account) return 'signedOut';
  if (!account.isOnboarded) return 'onboarding';
  return state.session.isPasskeyOfferPending ? 'passkeyOffer' : 'member';
}

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const account = useAppSelector(selectAccount);
  const stage = useAppSelector(selectStage);
  const isMotionReduced = useReducedMotion();
  const screensByStage = useMemo(() => createScreensByStage(isMotionReduced), [isMotionReduced]);
  const deepLinkProps = useDeepLinks(stage === 'member');
  // Keeps the stored account current; a session listener copies each response.
  api.useGetAccountQuery(undefined, { skip: !account });

  const theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };

  return (
    <AccountContext value={account}>
      <NavigationContainer {...deepLinkProps} theme={theme} initialState={initialState}>
        <SheetProvider>
          <RootStack.Navigator
            screenOptions={{ headerShown: false, animationDuration: durations.long }}
          >
            {screensByStage[stage]}
            <RootStack.Group navigationKey={stage}>
              <RootStack.Screen name="Guidelines" component={GuidelinesScreen} />
              <RootStack.Screen name="Privacy" component={PrivacyScreen} />
            </RootStack.Group>
          </RootStack.Navigator>
        </SheetProvider>
      </NavigationContainer>
    </AccountContext>
  );
}
