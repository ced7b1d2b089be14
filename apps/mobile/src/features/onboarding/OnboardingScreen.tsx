import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { FormIntro } from '../auth/FormIntro';
import { IdentityFields } from './IdentityFields';
import { OnboardingHeader } from './OnboardingHeader';
import { ProfileTagsField } from './ProfileTagsField';
import { useOnboardingForm } from './useOnboardingForm';

const TAG_SUGGESTION_COUNT = 18;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { form, step, submitStep, showFirstStep } = useOnboardingForm();
  const [isUploading, setIsUploading] = useState(false);

  return (
    // The key starts each step at the top of its scroll view.
    <FormScreen
      key={step}
      header={<OnboardingHeader step={step} onBack={showFirstStep} />}
      footer={
        <Button
          label={t(`onboarding.steps.${step}.submit`)}
          isLoading={form.formState.isSubmitting}
          isDisabled={isUploading}
          onPress={submitStep}
        />
      }
    >
      <FormIntro title={t(`onboarding.steps.${step}.title`)}>
        {t(`onboarding.steps.${step}.description`)}
      </FormIntro>
      {step === 'identity' ? (
        <IdentityFields
          form={form}
          onUploadingChange={setIsUploading}
          onSubmitEditing={isUploading ? undefined : submitStep}
        />
      ) : (
        <ProfileTagsField control={form.control} suggestionCount={TAG_SUGGESTION_COUNT} />
      )}
    </FormScreen>
  );
}
