import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { GUTTER, spacing } from '../../../theme/tokens';
import {
  type EditorState,
  insertLink,
  toggleBlockMarker,
  toggleInlineMarker,
} from './markdownFormats';

const FORMATS = [
  { name: 'bold', icon: 'format-bold', applyFormat: toggleInlineMarker, marker: '**' },
  { name: 'italic', icon: 'format-italic', applyFormat: toggleInlineMarker, marker: '_' },
  { name: 'heading', icon: 'format-title', applyFormat: toggleBlockMarker, marker: '## ' },
  { name: 'list', icon: 'format-list-bulleted', applyFormat: toggleBlockMarker, marker: '- ' },
  { name: 'quote', icon: 'format-quote-close', applyFormat: toggleBlockMarker, marker: '> ' },
  { name: 'code', icon: 'code-tags', applyFormat: toggleInlineMarker, marker: '`' },
] as const;

interface MarkdownToolbarProps {
  onEdit: (editText: (state: EditorState) => EditorState) => void;
}

export function MarkdownToolbar({ onEdit }: MarkdownToolbarProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label={t('create.format.toolbar')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.buttons}
    >
      {FORMATS.map(({ name, icon, applyFormat, marker }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`create.format.${name}`)}
          onPress={() => onEdit((state) => applyFormat(state, marker))}
        />
      ))}
      <IconButton icon="link" label={t('create.format.link')} onPress={() => onEdit(insertLink)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The seven touch targets need the full width of a 320-point screen.
  toolbar: {
    flexGrow: 0,
    marginHorizontal: -GUTTER,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  buttons: { flexGrow: 1, justifyContent: 'space-evenly' },
});
