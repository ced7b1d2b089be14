import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { limits } from '../../../api/limits.generated';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { tintColor } from '../../../theme/colors';
import { createStyles } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { OPPORTUNITY_ICONS, OPPORTUNITY_KINDS } from '../../opportunity/opportunityKinds';
import { OpportunityStatus } from '../../opportunity/OpportunityStatus';
import { TagsField } from '../../tags/TagsField';
import type { ContributionFieldProps } from './fieldProps';

export function KindField({ control, published }: ContributionFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'kind' });
  if (published) return <OpportunityStatus contribution={published} />;

  return (
    <Row role="radiogroup" align="stretch" gap="sm">
      {OPPORTUNITY_KINDS.map((kind) => {
        const isSelected = kind === field.value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => field.onChange(kind)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon
              name={OPPORTUNITY_ICONS[kind]}
              size={26}
              color={isSelected ? 'accent' : 'textTertiary'}
            />
            <Text isBold isCentered color={isSelected ? 'textPrimary' : 'textSecondary'}>
              {t(`create.opportunity.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function SkillsField({ control, published }: ContributionFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'skills' });
  const label = t('create.opportunity.skills');

  if (published && published.opportunity?.state !== 'open') {
    return (
      <Field label={label} hint={t('create.opportunity.skillsReadOnly')}>
        <Text color="textSecondary">{field.value.join(' · ')}</Text>
      </Field>
    );
  }
  return (
    <TagsField
      label={label}
      placeholder={t('create.opportunity.skillsPlaceholder')}
      hint={t('create.opportunity.skillsHint')}
      value={field.value}
      onChange={field.onChange}
      maxCount={limits.Skills.maxItems}
      suggestionCount={3}
      error={fieldState.error?.message}
    />
  );
}

const useStyles = createStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: tintColor(colors.accent) },
}));
