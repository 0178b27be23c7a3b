import { useId } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { corners, gaps, palette, targets, textStyles } from '@constants/theme';
import AppText from './AppText';
import FieldProblem from './FieldProblem';

/** A label, an input, and its error or hint. Inside a bottom sheet, pass that sheet's own `Input`. */
const Field = ({ label, error, hint, unit, Input = TextInput, style, ...input }) => {
  const noteId = useId();
  return (
    <View style={[styles.field, style]}>
      <AppText look="label" aria-hidden>
        {unit ? `${label} (${unit})` : label}
      </AppText>
      <Input
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        maxFontSizeMultiplier={1.8}
        placeholderTextColor={palette.muted}
        style={[styles.input, input.multiline && styles.multiline, error && styles.invalid]}
        {...input}
      />
      {error && <FieldProblem id={noteId} text={error} />}
      {!error && hint && (
        <AppText id={noteId} look="detail" muted>
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: gaps.hair },
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: palette.ink,
    minHeight: targets.usual,
    paddingHorizontal: gaps.snug,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: corners.control,
    backgroundColor: palette.card,
  },
  multiline: { minHeight: 88, maxHeight: 140, paddingVertical: gaps.snug, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger, borderWidth: 1.5 },
});

export default Field;
