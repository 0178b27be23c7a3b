import { ActivityIndicator, StyleSheet } from 'react-native';
import { corners, gaps, palette, targets, tones } from '@constants/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Touch from './Touch';

const KINDS = {
  main: { fill: palette.action, ink: palette.ink },
  outline: { fill: palette.card, ink: palette.frame, edge: palette.frame },
  soft: { fill: tones.indigo.tint, ink: palette.frame },
  plain: { ink: palette.frame },
  danger: { fill: palette.danger, ink: palette.onFrame },
  plainDanger: { ink: palette.danger },
};
const DISABLED_MAIN = { fill: palette.actionPale, ink: palette.onActionPale };
const DISABLED_OTHER = { fill: tones.grey.tint, ink: tones.grey.ink };

/** `held` ignores taps like `disabled`, but for so short a time that the button keeps its look. */
const ActionButton = ({ label, icon, kind = 'main', tall, busy, disabled, held, style, ...rest }) => {
  const disabledLook = kind === 'main' ? DISABLED_MAIN : DISABLED_OTHER;
  const { fill, ink, edge } = disabled ? disabledLook : KINDS[kind];
  return (
    <Touch
      aria-busy={busy}
      disabled={Boolean(disabled || busy || held)}
      style={[
        styles.button,
        { backgroundColor: fill },
        edge && [styles.edged, { borderColor: edge }],
        tall && styles.tall,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Glyph name={icon} color={ink} size={tall ? 24 : 20} />
      )}
      <AppText look={tall ? 'heading' : 'strong'} color={ink} style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: targets.usual,
    paddingHorizontal: gaps.snug,
    borderRadius: corners.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gaps.tight,
  },
  edged: { borderWidth: 1.5 },
  tall: { minHeight: targets.onSite },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default ActionButton;
