import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@components/common';
import { CardStack, ScreenFrame } from '@components/containers';
import { DiscardQuestion } from '@components/overlays';
import { corners, gaps, palette, tones } from '@constants/theme';

const STEPS = [0, 1, 2, 3];

const StepFrame = ({ step, title, footer, isDirty, onBack, children }) => {
  const [isAsking, setAsking] = useState(false);
  const back = isDirty ? () => setAsking(true) : onBack;
  return (
    <ScreenFrame title={title} onBack={step > 0 ? back : undefined} footer={footer}>
      <CardStack>
        <AppText look="label" muted>
          Step {step + 1} of {STEPS.length}
        </AppText>
        <View style={styles.track}>
          {STEPS.map((other) => (
            <View key={other} style={[styles.stretch, other <= step && styles.reached]} />
          ))}
        </View>
        {children}
      </CardStack>
      {isAsking && <DiscardQuestion onDiscard={onBack} onKeep={() => setAsking(false)} />}
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: gaps.hair, marginTop: -gaps.hair },
  stretch: { flex: 1, height: 6, borderRadius: corners.pill, backgroundColor: tones.grey.tint },
  reached: { backgroundColor: palette.action },
});

export default StepFrame;
