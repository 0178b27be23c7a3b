import { StyleSheet, View } from 'react-native';
import { AppText, Card, StatusPill } from '@components/common';
import { gaps, palette } from '@constants/theme';
import Avatar from './Avatar';

const STATUSES = {
  active: { label: 'Taking requests', tone: 'green' },
  paused: { label: 'Paused', tone: 'amber' },
};

const ProfileHero = ({ profile }) => (
  <View>
    <View style={styles.band} />
    <Card style={styles.card}>
      <Avatar profile={profile} style={styles.avatar} />
      <AppText look="title" style={styles.centred}>
        {profile.displayName}
      </AppText>
      <StatusPill {...(STATUSES[profile.status] ?? STATUSES.paused)} style={styles.pill} />
      {profile.bio !== '' && (
        <AppText look="detail" muted numberOfLines={3} style={styles.centred}>
          {profile.bio}
        </AppText>
      )}
    </Card>
  </View>
);

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    top: -gaps.usual,
    left: -gaps.usual,
    right: -gaps.usual,
    height: 96,
    backgroundColor: palette.frame,
  },
  card: { marginTop: 28, alignItems: 'center', gap: gaps.tight },
  avatar: { marginTop: -56 },
  pill: { alignSelf: 'center' },
  centred: { textAlign: 'center', maxWidth: '100%' },
});

export default ProfileHero;
