import type { Control, UseFormSetFocus } from 'react-hook-form';

import type { Contribution, ContributionType } from '../../../api/generated';
import type { ContributionValues } from '../contributionValues';

export interface ContributionFieldProps {
  control: Control<ContributionValues>;
  type: ContributionType;
  /** The contribution that the form edits. It is absent for a draft. */
  published?: Contribution;
  setFocus: UseFormSetFocus<ContributionValues>;
  /** Applies only to a text field. */
  autoFocus?: boolean;
}
