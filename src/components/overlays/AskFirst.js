import { StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { ActionButton, AppText } from '@components/common';
import { corners, gaps, palette } from '@constants/theme';
import { useTask } from '@hooks/useTask';

/** A dialog before something that cannot be undone, open for as long as it is rendered. */
const AskFirst = ({ title, text, confirmLabel, cancelLabel = 'Cancel', onConfirm, onCancel }) => {
  const [confirm, isBusy] = useTask(onConfirm);
  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <View role="alertdialog" aria-label={title} style={styles.content}>
          <AppText role="heading" aria-level={2} look="title">
            {title}
          </AppText>
          <AppText>{text}</AppText>
          <ActionButton kind="danger" label={confirmLabel} busy={isBusy} onPress={confirm} />
          <ActionButton kind="outline" label={cancelLabel} onPress={onCancel} />
        </View>
      </Dialog>
    </Portal>
  );
};

const styles = StyleSheet.create({
  dialog: { backgroundColor: palette.card, borderRadius: corners.sheet },
  content: { marginTop: gaps.wide, paddingHorizontal: gaps.wide, paddingBottom: gaps.wide, gap: gaps.snug },
});

export default AskFirst;
