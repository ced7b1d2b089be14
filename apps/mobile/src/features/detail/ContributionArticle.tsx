import { useTranslation } from 'react-i18next';

import type { Contribution, GuideStep } from '../../api/generated';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { AccessBadge } from '../access/AccessBadge';
import { UnlockCard } from '../access/UnlockCard';
import { AuthorLine } from '../contribution/AuthorLine';
import { ChallengeCard } from '../contribution/ChallengeCard';
import { ContributionActions } from '../contribution/ContributionActions';
import { LinkCard } from '../contribution/LinkCard';
import { PollOptions } from '../contribution/PollOptions';
import { StepTimeline } from '../contribution/StepTimeline';
import { MediaCarousel } from '../media/MediaCarousel';
import { OpportunitySection } from '../opportunity/OpportunitySection';
import { OpportunityStatus } from '../opportunity/OpportunityStatus';
import { FollowButton } from '../people/FollowButton';
import { UserActionLine } from '../people/UserActionLine';
import { LinkedText } from '../richText/LinkedText';
import { MarkdownText } from '../richText/MarkdownText';
import { TagChips } from '../tags/TagChips';

interface ContributionArticleProps {
  contribution: Contribution;
  /** Undefined where the viewer cannot reply. */
  onPressReplies?: () => void;
}

/** The reading view of a contribution. Its parent supplies the horizontal padding. */
export function ContributionArticle({ contribution, onPressReplies }: ContributionArticleProps) {
  const { title, steps, poll, url, challenge, tags, isLocked } = contribution;
  const isRemoved = contribution.state === 'removed';
  return (
    <Column gap="md">
      {isRemoved && <RemovalNotice />}
      <UserActionLine action={<FollowButton user={contribution.author} />}>
        <AuthorLine contribution={contribution} omittedPart="type" />
      </UserActionLine>
      <OpportunityStatus contribution={contribution} />
      {title !== undefined && (
        <Text role="heading" variant="display" selectable>
          {title}
        </Text>
      )}
      {contribution.access !== 'free' && !isLocked && (
        <Row gap="sm" wrap>
          <AccessBadge contribution={contribution} />
        </Row>
      )}
      <ArticleText contribution={contribution} />
      {isLocked && <UnlockCard contribution={contribution} />}
      {steps && <StepTimeline steps={steps} renderStep={renderStep} />}
      {poll && <PollOptions contribution={contribution} poll={poll} hasSummary />}
      {url !== undefined && <LinkCard url={url} />}
      {challenge && <ChallengeCard contribution={contribution} challenge={challenge} />}
      <Column>
        <TagChips tags={tags} />
        <OpportunitySection contribution={contribution} />
        <ContributionActions contribution={contribution} onPressReplies={onPressReplies} />
      </Column>
    </Column>
  );
}

function ArticleText({ contribution }: { contribution: Contribution }) {
  const { type, body, preview, isLocked } = contribution;
  const text = isLocked ? preview : body;
  if (!text) return null;
  if (type === 'guide' && !isLocked) return <MarkdownText>{text}</MarkdownText>;
  return (
    <LinkedText variant="content" selectable>
      {text}
    </LinkedText>
  );
}

function renderStep({ body, media }: GuideStep) {
  return (
    <>
      <MarkdownText>{body}</MarkdownText>
      {media && <MediaCarousel media={[media]} variant="step" />}
    </>
  );
}

/** Only its buyers can open a removed contribution. */
function RemovalNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      icon="archive-outline"
      title={t('contribution.removed.title')}
      description={t('contribution.removed.description')}
    />
  );
}
