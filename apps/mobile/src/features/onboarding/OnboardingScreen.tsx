import { Screen } from '../../components/Screen';

export function OnboardingScreen() {
  return <Screen title="Onboarding">{null}</Screen>; // TODO
}
