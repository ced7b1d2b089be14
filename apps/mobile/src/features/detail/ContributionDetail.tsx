import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { api } from '../../api/api';
import type { Contribution } from '../../api/generated';
import { HeroHeader, useHeroScroll } from '../../components/HeroHeader';
import type { IconColor } from '../../components/Icon';
import { Column, Divider } from '../../components/Layout';
import { type QueryResult, QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useNavigator } from '../../navigation/useNavigator';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/tokens';
import { ContributionMenu } from '../contribution/ContributionMenu';
import { describeType } from '../contribution/contributionText';
import { MediaCarousel } from '../media/MediaCarousel';
import { Conversation } from '../reply/Conversation';
import type { ReplyComposerHandle } from '../reply/ReplyComposer';
import { ContributionArticle } from './ContributionArticle';

interface ContributionDetailProps {
  contribution: Contribution;
  /** The query that loaded `contribution`. */
  query: QueryResult<Contribution>;
}

/** A loaded contribution with its header, its hero if it has media, and its replies unless it is locked. */
export function ContributionDetail({ contribution, query }: ContributionDetailProps) {
  const { t } = useTranslation();
  const { goBack } = useNavigator();
  const dispatch = useAppDispatch();
  const { isPastHero, onHeroLayout, onScroll } = useHeroScroll();
  const composerRef = useRef<ReplyComposerHandle>(null);
  const title = describeType(t, contribution);
  const hasHero = contribution.media.length > 0;
  const canReply = !contribution.isLocked && contribution.state !== 'removed';

  function refreshContribution() {
    dispatch(api.util.invalidateTags([{ type: 'Response', id: contribution.id }]));
    return query.refetch();
  }

  function closeDetail() {
    composerRef.current?.releaseGuard();
    goBack();
  }

  const renderMenu = (color: IconColor) => (
    <ContributionMenu contribution={contribution} color={color} onRemoved={closeDetail} />
  );
  const article = (
    <QueryView query={query}>
      {() => (
        <ContributionArticle
          contribution={contribution}
          onPressReplies={canReply ? () => composerRef.current?.focusInput() : undefined}
        />
      )}
    </QueryView>
  );

  return (
    <Screen title={title} trailing={renderMenu('textPrimary')} header={hasHero ? null : undefined}>
      {hasHero && <HeroHeader title={title} isPastHero={isPastHero} renderTrailing={renderMenu} />}
      {contribution.isLocked ? (
        <ScrollContent onRefresh={refreshContribution}>{article}</ScrollContent>
      ) : (
        <Conversation
          contribution={contribution}
          composerRef={composerRef}
          onRefresh={refreshContribution}
          onScroll={onScroll}
          header={
            <>
              {hasHero && (
                <View onLayout={onHeroLayout} style={styles.hero}>
                  <MediaCarousel media={contribution.media} variant="hero" />
                </View>
              )}
              <Column paddingHorizontal="lg" paddingVertical="sm">
                {article}
              </Column>
              <Divider />
            </>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { marginBottom: spacing.sm } });
