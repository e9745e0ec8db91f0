import { type ReactElement, type ReactNode, type Ref, useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FONTS, RADIUS, SPACING } from '@/constants/theme';
import { FocusedFieldContext } from '@/hooks/useFocusedFieldScroll';
import { useTheme } from '@/hooks/useTheme';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered box of TextField and SearchField. */
export function Input({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: InputProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedField = useContext(FocusedFieldContext);
  const boxRef = useRef<View>(null);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View
      ref={boxRef}
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: isInvalid ? colors.danger : validBorderColor },
      ]}
    >
      {leading}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={(event) => {
          setIsFocused(true);
          setFocusedField(boxRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setFocusedField(null);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingLeft: 14,
    paddingRight: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: SPACING.small,
    paddingLeft: 0,
    paddingRight: 10,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 140, maxHeight: 200, paddingVertical: SPACING.medium, textAlignVertical: 'top' },
});
