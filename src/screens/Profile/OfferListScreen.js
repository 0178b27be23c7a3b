import { CardStack, ScreenFrame } from '@components/containers';
import { OFFER_KINDS, OfferList } from '@components/profile';

const OfferListScreen = ({ navigation, route }) => {
  const kind = OFFER_KINDS[route.params.kind];
  return (
    <ScreenFrame title={kind.title} onBack={navigation.goBack}>
      <CardStack>
        <OfferList kind={kind} onEdit={(record) => navigation.navigate(kind.editor, { record })} />
      </CardStack>
    </ScreenFrame>
  );
};

export default OfferListScreen;
