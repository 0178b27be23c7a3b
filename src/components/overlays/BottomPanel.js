import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, GlyphButton } from '@components/common';
import { corners, gaps, palette } from '@constants/theme';
import { takeBackButton } from '@device/backButton';
import { useSettled } from '@hooks/useSettled';

// The library's own background and handle call themselves sliders, which misleads a screen reader.
const PanelBackground = ({ style }) => <View style={[style, styles.background]} />;
const PanelHandle = () => <View style={styles.handle} />;

const SLIDE = { duration: 200 };

/** A bottom sheet, open for as long as it is rendered. While it `isHoldingInput`, a stray touch cannot close it. */
const BottomPanel = ({ title, isHoldingInput = false, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const isSettled = useSettled();
  useEffect(() => takeBackButton(onClose), [onClose]);

  return (
    <Portal>
      {/* A phone's View does not read `aria-modal`. */}
      <View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={title}
        style={StyleSheet.absoluteFill}
        onAccessibilityEscape={onClose}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.scrim}
          onPress={() => isSettled && !isHoldingInput && onClose()}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          overDragResistanceFactor={0}
          animationConfigs={SLIDE}
          backgroundComponent={PanelBackground}
          handleComponent={PanelHandle}
          topInset={insets.top + gaps.wide}
          // Edge to edge, Android never resizes the window for the keyboard, so the sheet has to move itself.
          android_keyboardInputMode="adjustPan"
          keyboardBlurBehavior="restore"
          enablePanDownToClose={!isHoldingInput}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + gaps.snug }]}
          >
            <View style={styles.titleRow}>
              <AppText role="heading" aria-level={2} look="title" style={styles.title}>
                {title}
              </AppText>
              <GlyphButton icon="close" label="Close" onPress={onClose} />
            </View>
            {children}
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
};

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: palette.scrim },
  background: {
    backgroundColor: palette.card,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: gaps.tight,
    borderRadius: corners.pill,
    backgroundColor: palette.outline,
  },
  content: { paddingHorizontal: gaps.usual, gap: gaps.snug },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -gaps.snug,
    marginBottom: -gaps.tight,
  },
  title: { flex: 1 },
});

export default BottomPanel;
