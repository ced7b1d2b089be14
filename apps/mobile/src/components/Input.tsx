import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ComponentType, type Ref, use } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { ColorSchemeContext, useColors } from '../theme/theme';
import { controlText } from '../theme/tokens';
import { useTabIndex } from './InertView';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed TextInput with no frame. Inside a Sheet it also lifts the sheet above the keyboard. */
export function Input({ style, ...props }: InputProps) {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const tabIndex = useTabIndex();
  const isInSheet = useBottomSheetInternal(true) !== null;
  // BottomSheetTextInput forwards its ref to a TextInput but declares another ref type.
  const Component = (isInSheet ? BottomSheetTextInput : TextInput) as ComponentType<InputProps>;
  return (
    <Component
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      keyboardAppearance={colorScheme}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      tabIndex={tabIndex}
      {...props}
      style={[controlText.input, { minWidth: 0, color: colors.textPrimary }, style]}
    />
  );
}
