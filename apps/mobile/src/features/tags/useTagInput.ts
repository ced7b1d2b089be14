import { useState } from 'react';

import { describeFieldError } from '../../api/errors';
import { limits } from '../../api/limits.generated';
import { countCodePoints } from '../../forms/schemas';
import { normalizeTag } from './normalizeTag';

const TAG_SEPARATOR = ',';
/** The comma of any keyboard, a semicolon, a line break, or the space in "#solar #retrofit". */
const SEPARATOR_PATTERN = /[,，、،;\n]|\s(?=#)/;

export interface TagInputOptions {
  value: string[];
  onChange: (value: string[]) => void;
  maxCount: number;
}

const isTooLong = (tag: string) => countCodePoints(tag) > limits.Tag.maxLength;

/**
 * The state of a TagsField. Text that is still being typed is already part of `value`, because
 * pressing a submit button on a phone does not blur the input.
 */
export function useTagInput({ value, onChange, maxCount }: TagInputOptions) {
  const [input, setInput] = useState<{ text: string; pendingTag?: string }>({ text: '' });
  const committedTags = value.filter((tag) => tag !== input.pendingTag);
  const typedTag = normalizeTag(input.text);

  const isNewTag = (tags: string[], tag: string) => tag !== '' && !tags.includes(tag);
  const isWithinLimits = (tags: string[], tag: string) => tags.length < maxCount && !isTooLong(tag);

  function updateInput(tags: string[], text: string) {
    const tag = normalizeTag(text);
    const pendingTag = isNewTag(tags, tag) && isWithinLimits(tags, tag) ? tag : undefined;
    setInput({ text, pendingTag });
    onChange(pendingTag === undefined ? tags : [...tags, pendingTag]);
  }

  /** Commits each part before a separator. A part past a limit stays in the input. */
  function changeText(text: string) {
    const parts = text.split(SEPARATOR_PATTERN);
    const lastPart = parts.pop() ?? '';
    const tags = [...committedTags];
    const rejectedParts: string[] = [];
    for (const part of parts) {
      const tag = normalizeTag(part);
      if (!isNewTag(tags, tag)) continue;
      if (isWithinLimits(tags, tag)) tags.push(tag);
      else rejectedParts.push(part);
    }
    const remainingParts = [...rejectedParts, lastPart].filter((part) => part !== '');
    updateInput(tags, remainingParts.join(TAG_SEPARATOR).trimStart());
  }

  function commitText() {
    if (input.text !== '') changeText(input.text + TAG_SEPARATOR);
  }

  function getLimitError(): string | undefined {
    if (!isNewTag(committedTags, typedTag) || isWithinLimits(committedTags, typedTag)) return;
    return describeFieldError(
      isTooLong(typedTag)
        ? { code: 'too_long', limit: limits.Tag.maxLength }
        : { code: 'too_many', limit: maxCount },
    );
  }

  return {
    text: input.text,
    typedTag,
    committedTags,
    limitError: getLimitError(),
    changeText,
    commitText,
    addTag: (tag: string) => updateInput([...committedTags, tag], ''),
    removeTag: (removedTag: string) =>
      updateInput(
        committedTags.filter((tag) => tag !== removedTag),
        input.text,
      ),
  };
}
