import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { api } from '../../api/api';
import { removeCachedEntity } from '../../api/cachedEntities';
import type { Report } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FormTextField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { createTextSchema } from '../../forms/schemas';
import { useFormSubmit } from '../../forms/useFormSubmit';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';

const removalSchema = z.object({ note: createTextSchema(limits.DecisionNote) });

interface QueueActionsProps {
  communityId: string;
  report: Report;
}

/** A moderator's two answers to a report: keep its target, or remove it. */
export function QueueActions(props: QueueActionsProps) {
  return (
    <Row gap="sm" wrap>
      <KeepButton {...props} />
      <RemoveButton {...props} />
    </Row>
  );
}

function KeepButton({ communityId, report }: QueueActionsProps) {
  const { t } = useTranslation();
  const runRequest = useRequest();
  const [dismissReport, { isLoading }] = api.useDismissCommunityReportMutation();

  function keepTarget() {
    void runRequest(() => dismissReport({ id: communityId, reportId: report.id }).unwrap(), {
      successMessage: t('moderation.queue.kept'),
    });
  }

  return (
    <Button
      size="pill"
      variant="outline"
      icon="check"
      label={t('moderation.queue.keep')}
      isLoading={isLoading}
      onPress={keepTarget}
      style={styles.button}
    />
  );
}

/** Owns the form of its sheet, so a typed note survives closing the sheet. */
function RemoveButton({ communityId, report: { targetType, targetId } }: QueueActionsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [removeContent, { isLoading }] = api.useRemoveCommunityContentMutation();
  const form = useForm({ resolver: zodResolver(removalSchema), defaultValues: { note: '' } });

  const submitRemoval = useFormSubmit(form, async ({ note }) => {
    await removeContent({ id: communityId, removalInput: { targetType, targetId, note } }).unwrap();
    dispatch(removeCachedEntity(targetId));
    setIsSheetOpen(false);
    showToast(t('moderation.queue.removed'));
  });

  return (
    <>
      <Button
        size="pill"
        variant="outline"
        icon="shield-remove-outline"
        iconColor="danger"
        label={t('common.remove')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && (
        <Sheet title={t('moderation.queue.removeTitle')} onClose={() => setIsSheetOpen(false)}>
          <Column gap="lg">
            <Text color="textSecondary">{t('moderation.queue.removeDescription')}</Text>
            <FormTextField
              control={form.control}
              name="note"
              label={t('moderation.queue.note')}
              placeholder={t('moderation.queue.notePlaceholder')}
              lengthLimit={limits.DecisionNote.maxLength}
              isOptional
              multiline
            />
            <Button
              variant="danger"
              label={t('moderation.queue.removeConfirm')}
              isLoading={isLoading}
              onPress={submitRemoval}
            />
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
