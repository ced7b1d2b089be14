import { useTranslation } from 'react-i18next';

import type { Contribution, Poll } from '../../api/generated';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { PollOptionBar } from './PollOptionBar';
import { usePollActions } from './usePollActions';
import { useRemainingMinutes } from './useRemainingMinutes';

interface PollOptionsProps {
  contribution: Contribution;
  poll: Poll;
  /** Adds a line with the number of votes, or with how voting works. */
  hasSummary?: boolean;
}

/** A poll's options, which become its results after a vote or at `endsAt`. */
export function PollOptions({ contribution, poll, hasSummary = false }: PollOptionsProps) {
  const { t } = useTranslation();
  const { castVote, loadResults, isLoadingResults } = usePollActions(contribution, poll);
  const isOpen = useRemainingMinutes(contribution) > 0;
  const canVote = isOpen && poll.votedOptionId === undefined;
  const hasResults = poll.options.some((option) => option.voteCount !== undefined);
  const totalVoteCount = poll.options.reduce((sum, { voteCount = 0 }) => sum + voteCount, 0);
  const getPercentage = (voteCount = 0) =>
    Math.round((voteCount / Math.max(totalVoteCount, 1)) * 100);

  return (
    <Column gap="sm">
      {poll.options.map((option) => (
        <PollOptionBar
          key={option.id}
          label={option.label}
          percentage={hasResults ? getPercentage(option.voteCount) : undefined}
          isVoted={option.id === poll.votedOptionId}
          onVote={canVote ? () => castVote(option.id) : undefined}
        />
      ))}
      {/* A poll that closed after it was loaded has no counts yet. */}
      {!isOpen && !hasResults && contribution.state !== 'removed' && (
        <Button
          label={t('contribution.poll.showResults')}
          variant="outline"
          size="pill"
          isLoading={isLoadingResults}
          onPress={loadResults}
        />
      )}
      {hasSummary && (isOpen || hasResults) && (
        <Text variant="caption" color="textTertiary">
          {hasResults
            ? t('contribution.poll.voteCount', { count: totalVoteCount })
            : t('contribution.poll.hint')}
        </Text>
      )}
    </Column>
  );
}
