import { View } from 'react-native';

import type { UserSummary } from '../../api/generated';
import { Avatar } from '../../components/Avatar';
import { useColors } from '../../theme/theme';
import { radius } from '../../theme/tokens';

/** An avatar in a ring, which has the live color for the host of an open room. */
export function StageAvatar({ user, isLive }: { user: UserSummary; isLive: boolean }) {
  const colors = useColors();
  const borderColor = isLive ? colors.live : colors.divider;
  return (
    <View style={{ padding: 2, borderWidth: 2, borderRadius: radius.full, borderColor }}>
      <Avatar user={user} />
    </View>
  );
}
