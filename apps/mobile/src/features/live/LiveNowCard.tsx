import { api } from '../../api/api';
import { usePagedItems } from '../../components/PagedList';
import { createStyles } from '../../theme/theme';
import { GUTTER, radius } from '../../theme/tokens';
import { LiveSessionLink } from './LiveSessionRow';
import { useLiveListPolling } from './useLiveListPolling';

/** The first room that is live now, or nothing. */
export function LiveNowCard() {
  const styles = useStyles();
  const [session] = usePagedItems(
    api.useLiveSessionsInfiniteQuery({ limit: 1 }, useLiveListPolling()),
  );
  return session?.state === 'live' ? (
    <LiveSessionLink session={session} style={styles.card} />
  ) : null;
}

const useStyles = createStyles((colors) => ({
  card: {
    marginHorizontal: GUTTER,
    marginTop: GUTTER,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
