import type { IconName } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { Column, Divider, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: { icon: IconName; title: string; body: string }[];
}

export function LegalDocument({ title, summary, sections }: LegalDocumentProps) {
  return (
    <Screen>
      <ScrollContent>
        <Column gap="sm">
          <Text role="heading" variant="display">
            {title}
          </Text>
          <Text variant="content">{summary}</Text>
        </Column>
        {sections.map((section) => (
          <Column key={section.title} gap="md">
            <Divider />
            <Row gap="md">
              <IconDisc icon={section.icon} />
              <Text role="heading" variant="heading">
                {section.title}
              </Text>
            </Row>
            <Text variant="content" color="textSecondary">
              {section.body}
            </Text>
          </Column>
        ))}
      </ScrollContent>
    </Screen>
  );
}
