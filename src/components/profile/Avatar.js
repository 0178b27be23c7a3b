import { Image, StyleSheet, View } from 'react-native';
import { AppText, Glyph } from '@components/common';
import { corners, palette } from '@constants/theme';
import { serverAddress } from '@device/serverAddress';

/** The initial lies under the photo, so it shows while the photo cannot be fetched. */
const Avatar = ({ profile: { displayName, photoUrl }, style }) => (
  <View style={[styles.disc, style]}>
    {displayName ? (
      <AppText aria-hidden look="hero" color={palette.onFrame} maxFontSizeMultiplier={1}>
        {[...displayName][0].toUpperCase()}
      </AppText>
    ) : (
      <Glyph name="person" size={40} color={palette.onFrame} />
    )}
    {photoUrl && (
      <Image
        accessible
        accessibilityLabel="Your photo"
        source={{ uri: photoUrl.startsWith('/') ? serverAddress + photoUrl : photoUrl }}
        style={StyleSheet.absoluteFill}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  disc: {
    width: 80,
    height: 80,
    borderRadius: corners.pill,
    borderWidth: 3,
    borderColor: palette.card,
    backgroundColor: palette.framePill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

export default Avatar;
