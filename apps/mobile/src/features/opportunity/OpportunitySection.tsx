import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contribution } from '../../api/generated';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useAccount } from '../../hooks/useAccount';
import { useNavigator } from '../../navigation/useNavigator';
import { CollaborationCard } from './CollaborationCard';
import { OpportunityProgress } from './OpportunityProgress';
import { isPastDeadline, type OpportunityProps } from './opportunityRules';
import { RespondButton } from './RespondButton';
import { ResponseList } from './ResponseList';
import { SkillsLine } from './SkillsLine';
import { useOpportunityActions } from './useOpportunityActions';

const NOTICE_ICONS = {
  noResponses: 'inbox-outline',
  pastDeadline: 'calendar-remove-outline',
  in_progress: 'handshake-outline',
  completed: 'check-circle-outline',
  cancelled: 'cancel',
} as const;

/** An opportunity's progress, responses and actions. Renders nothing for other types. */
export function OpportunitySection({ contribution }: { contribution: Contribution }) {
  const isPoster = useAccount().id === contribution.author.id;
  const { opportunity, tags } = contribution;
  if (!opportunity || contribution.state === 'removed') return null;

  const { state, skills, responseCount, viewerResponseState } = opportunity;
  const hasVisibleResponses = isPoster ? responseCount > 0 : viewerResponseState !== undefined;
  const isActive = state === 'open' || state === 'in_progress';
  return (
    <Column gap="lg" paddingVertical="sm">
      {/* By default the skills are also the tags, which Detail already shows. */}
      {skills.some((skill) => !tags.includes(skill)) && <SkillsLine skills={skills} />}
      <OpportunityProgress state={state} />
      <NextAction contribution={contribution} opportunity={opportunity} isPoster={isPoster} />
      {hasVisibleResponses && (
        <ResponseList contribution={contribution} opportunity={opportunity} />
      )}
      {isPoster && isActive && <CancelButton contribution={contribution} />}
    </Column>
  );
}

/** The viewer's main action, or the reason why there is none. */
function NextAction({ isPoster, ...props }: OpportunityProps & { isPoster: boolean }) {
  const { state, responseCount, viewerResponseState } = props.opportunity;
  if (state === 'cancelled') return <StateNotice kind={state} />;
  if (state !== 'open') {
    const isParticipant = isPoster || viewerResponseState === 'accepted';
    if (!isParticipant) return <StateNotice kind={state} />;
    return <CollaborationCard {...props} isPoster={isPoster} />;
  }
  if (viewerResponseState) return null;
  if (isPastDeadline(props.contribution)) {
    return (
      <StateNotice kind="pastDeadline">
        {isPoster && <ExtendDeadlineButton contribution={props.contribution} />}
      </StateNotice>
    );
  }
  if (isPoster) return responseCount === 0 ? <StateNotice kind="noResponses" /> : null;
  return props.contribution.isLocked ? null : <RespondButton {...props} />;
}

function StateNotice({
  kind,
  children,
}: {
  kind: keyof typeof NOTICE_ICONS;
  children?: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={NOTICE_ICONS[kind]}
      title={t(`opportunity.notice.${kind}.title`)}
      description={t(`opportunity.notice.${kind}.description`)}
    >
      {children}
    </Notice>
  );
}

function ExtendDeadlineButton({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const { openScreen } = useNavigator();
  return (
    <Button
      variant="outline"
      size="pill"
      label={t('opportunity.extendDeadline')}
      onPress={() => openScreen('EditContribution', { id: contribution.id })}
    />
  );
}

function CancelButton({ contribution }: { contribution: Contribution }) {
  const { t } = useTranslation();
  const { cancelOpportunity, isUpdating } = useOpportunityActions(contribution);
  return (
    <Button
      variant="text"
      size="pill"
      label={t('opportunity.cancel.action')}
      isLoading={isUpdating}
      onPress={cancelOpportunity}
    />
  );
}
