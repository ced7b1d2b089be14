import { useTranslation } from 'react-i18next';

import { limits } from '../../api/limits.generated';
import { DecisionButton } from '../moderation/DecisionButton';

const REFERENCE_LENGTH_LIMIT = limits.PayoutDecisionInput.reference.maxLength;

const NOTE_FIELDS = {
  decline: { lengthLimit: limits.DecisionNote.maxLength, multiline: true },
  failed: { lengthLimit: REFERENCE_LENGTH_LIMIT, multiline: true },
  paid: { lengthLimit: REFERENCE_LENGTH_LIMIT, autoCorrect: false, autoCapitalize: 'none' },
} as const;

interface StaffDecisionButtonProps {
  decision: keyof typeof NOTE_FIELDS;
  /** The creator's name and, for a payout, its formatted amount. */
  subject: { name: string; amount?: string };
  sendDecision: (note: string) => Promise<unknown>;
}

/** A decision on a creator or a payout that requires a reason or a payment reference. */
export function StaffDecisionButton({
  decision,
  subject: { name, amount },
  sendDecision,
}: StaffDecisionButtonProps) {
  const { t } = useTranslation();
  const isRefusal = decision !== 'paid';
  const label = t(`studio.decision.${decision}.action`);
  return (
    <DecisionButton
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      variant={isRefusal ? 'outline' : 'primary'}
      sheet={{
        title: t(`studio.decision.${decision}.title`),
        description: t(`studio.decision.${decision}.description`, { name, amount }),
        confirmLabel: t(`studio.decision.${decision}.confirm`),
        isDestructive: isRefusal,
      }}
      noteField={{ ...NOTE_FIELDS[decision], label: t(`studio.decision.${decision}.noteLabel`) }}
      successMessage={t(`studio.decision.${decision}.success`)}
      sendDecision={sendDecision}
    />
  );
}
