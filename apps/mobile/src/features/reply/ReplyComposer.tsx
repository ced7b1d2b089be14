import { type Ref, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Contribution, Reply } from '../../api/generated';
import { limits } from '../../api/limits.generated';
import { Chip } from '../../components/Chip';
import { Composer } from '../../components/Composer';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { actionStyles } from '../contribution/actionStyles';
import { useRemainingMinutes } from '../contribution/useRemainingMinutes';
import { appendMention } from '../richText/textSegments';
import { useMentionAutocomplete } from '../richText/useMentionAutocomplete';
import { useReplyInput } from './useReplyInput';

export interface ReplyComposerHandle {
  focusInput: () => void;
  editReply: (reply: Reply) => void;
  /** Adds a mention to the typed text and gives the input focus. */
  mentionUser: (handle: string) => void;
  /** Discards the edit of `replyId`, if there is one, without a confirmation. */
  closeEdit: (replyId: string) => void;
  /** Lets the next navigation discard the typed text without a confirmation. */
  releaseGuard: () => void;
}

interface ReplyComposerProps {
  contribution: Contribution;
  onCreated: (replyId: string) => void;
  ref: Ref<ReplyComposerHandle>;
}

/** Owns the typed text, so that a keystroke renders nothing outside the composer. */
export function ReplyComposer({ contribution, onCreated, ref }: ReplyComposerProps) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const {
    text,
    setText,
    isEditing,
    isSaving,
    selectEditedReply,
    closeEdit,
    releaseGuard,
    submitText,
  } = useReplyInput(contribution, onCreated);
  const { inputProps, suggestionStrip } = useMentionAutocomplete({
    value: text,
    onChangeText: setText,
  });
  const [isEntrySelected, setIsEntrySelected] = useState(true);
  const isOpen = useRemainingMinutes(contribution) > 0;
  const { type, challenge } = contribution;
  const canEnter = isOpen && !isEditing && challenge?.isJoined === true && !challenge.hasEntry;
  const isEntry = canEnter && isEntrySelected;

  useImperativeHandle(ref, () => {
    const focusInput = () => inputRef.current?.focus();
    return {
      focusInput,
      closeEdit,
      releaseGuard,
      editReply: (reply) => void selectEditedReply(reply).then(focusInput),
      mentionUser: (handle) => {
        setText(appendMention(text, handle));
        setIsEntrySelected(false);
        focusInput();
      },
    };
  });

  function getPlaceholder() {
    if (isEditing) return t('reply.edit.placeholder');
    if (isEntry) return t('reply.composer.entry');
    if (type === 'opportunity') return t('reply.composer.publicReply');
    return t(type === 'question' ? 'reply.composer.answer' : 'reply.composer.reply');
  }

  return (
    <Composer
      {...inputProps}
      ref={inputRef}
      placeholder={getPlaceholder()}
      lengthLimit={limits.ReplyBody.maxLength}
      isSending={isSaving}
      onSend={() => submitText(isEntry)}
    >
      {isEditing && <EditBanner onCancel={() => void selectEditedReply(null)} />}
      {canEnter && (
        <Row paddingHorizontal="lg">
          <Chip
            label={t('reply.composer.entryToggle')}
            icon={isEntry ? 'flag' : 'flag-outline'}
            isSelected={isEntry}
            onPress={() => setIsEntrySelected(!isEntry)}
          />
        </Row>
      )}
      {suggestionStrip && <Column paddingHorizontal="lg">{suggestionStrip}</Column>}
    </Composer>
  );
}

function EditBanner({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" paddingHorizontal="lg">
      <Icon name="pencil-outline" size={18} color="accent" />
      <Column flex={1}>
        <Text variant="label" color="accent">
          {t('reply.edit.title')}
        </Text>
      </Column>
      <Column style={actionStyles.trailingIcon}>
        <IconButton
          icon="close"
          label={t('reply.edit.cancel')}
          color="textSecondary"
          onPress={onCancel}
        />
      </Column>
    </Row>
  );
}
