import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { limits } from '../../api/limits.generated';
import { Composer } from '../../components/Composer';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/theme';
import { GUTTER, radius, spacing } from '../../theme/tokens';
import { AttachmentImage } from '../media/AttachmentImage';
import { useAttachmentPicker } from '../media/useAttachmentPicker';
import { useMessageDraft } from './useMessageDraft';

const MAX_PHOTO_COUNT = 10;

export function MessageComposer({ threadId, onSend }: { threadId: string; onSend: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { body, attachments, updateDraft, sendDraft } = useMessageDraft(threadId);
  const picker = useAttachmentPicker({
    maxCount: MAX_PHOTO_COUNT - attachments.length,
    onPick: (picked) => updateDraft({ attachments: [...attachments, ...picked] }),
  });

  return (
    <Composer
      placeholder={t('messaging.composer.placeholder')}
      value={body}
      onChangeText={(text) => updateDraft({ body: text })}
      lengthLimit={limits.MessageInput.body.maxLength}
      hasAttachment={attachments.length > 0}
      onSend={() => {
        sendDraft();
        onSend();
      }}
      leading={
        <IconButton
          icon="image-outline"
          color="textSecondary"
          label={picker.title}
          isDisabled={picker.isPreparing || attachments.length === MAX_PHOTO_COUNT}
          onPress={picker.openPicker}
        />
      }
    >
      {attachments.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.photos}
        >
          {attachments.map((attachment, index) => (
            <Touchable
              key={attachment.id}
              aria-label={t('messaging.composer.removePhoto', { position: index + 1 })}
              onPress={() =>
                updateDraft({ attachments: attachments.filter(({ id }) => id !== attachment.id) })
              }
            >
              <AttachmentImage attachment={attachment} style={styles.photo} />
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="textPrimary" />
              </View>
            </Touchable>
          ))}
        </ScrollView>
      )}
      {picker.pickerSheet}
    </Composer>
  );
}

const useStyles = createStyles((colors) => ({
  photos: { gap: spacing.sm, paddingHorizontal: GUTTER, paddingTop: spacing.xs },
  photo: { width: 72, height: 72, borderRadius: radius.card },
  removeIcon: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
}));
