import { useTranslation } from 'react-i18next';

import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { radius } from '../../theme/tokens';
import { StepTimeline } from '../contribution/StepTimeline';
import { AttachmentImage } from '../media/AttachmentImage';
import { MarkdownText } from '../richText/MarkdownText';
import type { ContributionValues } from './contributionValues';

interface GuidePreviewProps {
  values: ContributionValues;
  onClose: () => void;
}

export function GuidePreview({ values: { title, body, steps }, onClose }: GuidePreviewProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('create.guide.preview')} onClose={onClose}>
      <Column gap="lg">
        <Text role="heading" variant="display" color={title ? 'textPrimary' : 'textTertiary'}>
          {title || t('create.draft.untitled')}
        </Text>
        {body !== '' && <MarkdownText>{body}</MarkdownText>}
        <StepTimeline steps={steps} renderStep={(step) => <StepPreview {...step} />} />
      </Column>
    </Sheet>
  );
}

function StepPreview({ body, attachments }: ContributionValues['steps'][number]) {
  const { t } = useTranslation();
  return (
    <>
      {body === '' ? (
        <Text variant="content" color="textTertiary">
          {t('create.guide.emptyStep')}
        </Text>
      ) : (
        <MarkdownText>{body}</MarkdownText>
      )}
      {attachments.map((attachment) => (
        <AttachmentImage
          key={attachment.id}
          attachment={attachment}
          style={{
            aspectRatio: Math.max(1, attachment.width / attachment.height),
            borderRadius: radius.card,
          }}
        />
      ))}
    </>
  );
}
