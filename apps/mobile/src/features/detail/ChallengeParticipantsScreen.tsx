import { Screen } from '../../components/Screen';

export function ChallengeParticipantsScreen() {
  return <Screen title="ChallengeParticipants">{null}</Screen>; // TODO
}
