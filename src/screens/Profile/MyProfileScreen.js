import { AppText, MenuRow, RowGroup, Toggle } from '@components/common';
import { CardStack, Loaded, ScreenFrame } from '@components/containers';
import { OFFER_KINDS, ProfileHero, SignOutButton } from '@components/profile';
import { useTask } from '@hooks/useTask';
import { useDiscountsStore } from '@stores/offer';
import { changeProfile, useProfileStore } from '@stores/profile';
import { counted } from '@utils/counted';
import { ratingText, RECURRENCE_NAMES } from '@utils/jobWords';

const OfferRow = ({ kind, navigation }) => {
  const { store: useStore, title, noun, icon } = OFFER_KINDS[kind];
  const records = useStore((state) => state.data);
  return (
    <MenuRow
      icon={icon}
      title={title}
      detail={records && counted(records.length, noun)}
      onPress={() => navigation.navigate('OfferList', { kind })}
    />
  );
};

const discountsText = (discounts) =>
  discounts.map(({ frequency, percent }) => `${RECURRENCE_NAMES[frequency]} ${percent}%`).join(' · ') ||
  'None';

const MyProfileScreen = ({ navigation }) => {
  const discounts = useDiscountsStore((state) => state.data);
  const [setActive] = useTask((isActive) => changeProfile({ status: isActive ? 'active' : 'paused' }));
  return (
    <ScreenFrame title="Profile" isBanded>
      <CardStack>
        <Loaded store={useProfileStore}>
          {(profile) => (
            <>
              <ProfileHero profile={profile} />
              <RowGroup>
                <Toggle
                  icon="storefront"
                  tone={profile.status === 'active' ? 'green' : 'amber'}
                  label="Active"
                  detail={
                    profile.status === 'active'
                      ? 'Customers can send requests'
                      : 'No new requests. Accepted jobs stay.'
                  }
                  value={profile.status === 'active'}
                  onChange={setActive}
                />
                <MenuRow
                  icon="edit"
                  tone="blue"
                  title="Edit profile"
                  detail="Name, photo, bio and phone"
                  onPress={() => navigation.navigate('ProfileEditor')}
                />
                <MenuRow
                  icon="star"
                  tone="amber"
                  title="Reviews"
                  detail={ratingText(profile)}
                  onPress={() => navigation.navigate('Reviews')}
                />
              </RowGroup>
              <RowGroup>
                <OfferRow kind="packages" navigation={navigation} />
                <OfferRow kind="extras" navigation={navigation} />
                <MenuRow
                  icon="percent"
                  title="Recurring discounts"
                  detail={discounts && discountsText(discounts)}
                  onPress={() => navigation.navigate('Discounts')}
                />
                <OfferRow kind="areas" navigation={navigation} />
              </RowGroup>
              <AppText look="detail" muted>
                Signed in as {profile.email}
              </AppText>
            </>
          )}
        </Loaded>
        <SignOutButton />
      </CardStack>
    </ScreenFrame>
  );
};

export default MyProfileScreen;
