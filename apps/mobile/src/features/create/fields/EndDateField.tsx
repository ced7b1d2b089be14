import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { isFieldRequired } from '../formLayouts';
import type { ContributionFieldProps } from './fieldProps';

const POLL_DAY_COUNTS = [1, 3, 7];
const DEFAULT_DAY_COUNTS = [7, 14, 30];

export function EndDateField({ control, type, published }: ContributionFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'endsAt' });
  const isClosedPoll = type === 'poll' && published?.state === 'closed';
  return (
    <DateField
      label={t(`create.endsAt.${type === 'poll' || type === 'challenge' ? type : 'opportunity'}`)}
      value={field.value}
      onChange={field.onChange}
      // The API can move a published deadline but not remove it.
      isOptional={!isFieldRequired(type, 'endsAt') && published?.endsAt === undefined}
      isReadOnly={isClosedPoll}
      hint={isClosedPoll ? t('create.poll.closed') : undefined}
      error={fieldState.error?.message}
    >
      <ChipGroup>
        {(type === 'poll' ? POLL_DAY_COUNTS : DEFAULT_DAY_COUNTS).map((count) => (
          <Chip
            key={count}
            label={t('create.endsAt.inDays', { count })}
            onPress={() =>
              field.onChange(dayjs().add(count, 'day').startOf('minute').toISOString())
            }
          />
        ))}
      </ChipGroup>
    </DateField>
  );
}
