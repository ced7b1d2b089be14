import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { api } from '../../api/api';
import type { CommunitySummary, LiveSession } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { FormScreen } from '../../components/FormScreen';
import { RadioRow, SwitchRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { AudienceField } from '../audience/AudienceField';
import { useLiveForm } from './useLiveForm';

export function LiveFormScreen({ route: { params } }: ScreenProps<'LiveForm'>) {
  return params?.sessionId ? (
    <LiveEditor id={params.sessionId} />
  ) : (
    <LiveForm community={params?.community} />
  );
}

function LiveEditor({ id }: { id: string }) {
  const { t } = useTranslation();
  const query = api.useGetLiveRoomQuery({ id });
  if (query.currentData) return <LiveForm session={query.currentData.session} />;
  return (
    <Screen title={t('live.form.editTitle')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function LiveForm({ session, community }: { session?: LiveSession; community?: CommunitySummary }) {
  const { t } = useTranslation();
  const { isCreator } = useAccount();
  const {
    form: { control, formState },
    submitForm,
  } = useLiveForm(session, community);
  const isScheduled = useWatch({ control, name: 'isScheduled' });
  const createLabel = t(isScheduled ? 'live.form.schedule' : 'live.start');

  return (
    <FormScreen
      title={t(session ? 'live.form.editTitle' : 'live.host')}
      footer={
        <Button
          label={session ? t('common.save') : createLabel}
          isLoading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text color="textSecondary">{t('live.explanation')}</Text>
      <FormTextField
        control={control}
        name="title"
        label={t('live.form.title')}
        placeholder={t('live.form.titlePlaceholder')}
        lengthLimit={limits.LiveTitle.maxLength}
        returnKeyType="done"
      />
      {!session && (
        <Controller
          control={control}
          name="isScheduled"
          render={({ field }) => (
            <View role="radiogroup" aria-label={t('live.form.startTime')}>
              <RadioRow
                icon="access-point"
                iconColor="live"
                title={t('live.form.now')}
                subtitle={t('live.form.nowHint')}
                isSelected={!field.value}
                onSelect={() => field.onChange(false)}
              />
              <RadioRow
                icon="calendar-clock-outline"
                title={t('live.form.later')}
                subtitle={t('live.form.laterHint')}
                isSelected={field.value}
                onSelect={() => field.onChange(true)}
              />
            </View>
          )}
        />
      )}
      {isScheduled && (
        <Controller
          control={control}
          name="scheduledAt"
          render={({ field, fieldState }) => (
            <DateField
              label={t('live.form.startTime')}
              hint={t('live.form.startTimeHint')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <Controller
        control={control}
        name="audience"
        render={({ field }) => (
          <AudienceField
            value={field.value}
            onChange={field.onChange}
            isReadOnly={session !== undefined}
          />
        )}
      />
      <Controller
        control={control}
        name="giftsEnabled"
        render={({ field }) => (
          <SwitchRow
            icon="gift-outline"
            iconColor="coin"
            title={t('live.form.gifts')}
            subtitle={t(isCreator ? 'live.form.giftsHint' : 'live.form.giftsLocked')}
            value={field.value}
            onChange={field.onChange}
            isDisabled={!isCreator && !field.value}
          />
        )}
      />
    </FormScreen>
  );
}
