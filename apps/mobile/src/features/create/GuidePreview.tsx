import { useTranslation } from 'react-i18next';

import { Column } from '../../components/Layout';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { radius } from '../../theme/tokens';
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
        {steps.map((step, index) => (
          <Column key={index} gap="sm">
            <SectionTitle>{t('create.guide.step', { number: index + 1 })}</SectionTitle>
            {step.body === '' ? (
              <Text variant="content" color="textTertiary">
                {t('create.guide.emptyStep')}
              </Text>
            ) : (
              <MarkdownText>{step.body}</MarkdownText>
            )}
            {step.attachments.map((attachment) => (
              <AttachmentImage
                key={attachment.id}
                attachment={attachment}
                style={{
                  aspectRatio: Math.max(1, attachment.width / attachment.height),
                  borderRadius: radius.card,
                }}
              />
            ))}
          </Column>
        ))}
      </Column>
    </Sheet>
  );
}
