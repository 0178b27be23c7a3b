import { toMs } from '#rules/time.js';
import { AmountRow, AppText, BlankSlate, Card, Stars } from '@components/common';
import { PagedList, ScreenFrame } from '@components/containers';
import { useNow } from '@hooks/useNow';
import { useFresh, useRefetch } from '@hooks/useRefetch';
import { useProfileStore, useReviewsStore } from '@stores/profile';
import { ratingText } from '@utils/jobWords';
import { nearDayText, phoneOffsetMin } from '@utils/timeWords';

const ReviewCard = ({ review: { customerFirstName, rating, text, createdAt }, now }) => (
  <Card>
    <AmountRow
      look="label"
      label={customerFirstName}
      amount={nearDayText(toMs(createdAt), now, phoneOffsetMin(now))}
    />
    <Stars rating={rating} />
    {text !== '' && <AppText>{text}</AppText>}
  </Card>
);

const ReviewsScreen = ({ navigation }) => {
  const { data: profile } = useFresh(useProfileStore);
  const now = useNow();
  useRefetch(useReviewsStore.refresh);
  return (
    <ScreenFrame title="Reviews" onBack={navigation.goBack}>
      <PagedList
        store={useReviewsStore}
        header={profile?.ratingCount > 0 && <AppText look="title">{ratingText(profile)}</AppText>}
        empty={
          <BlankSlate
            icon="star-border"
            title="No reviews yet"
            hint="Customers can review a job once you complete it."
          />
        }
        renderRow={(review) => <ReviewCard review={review} now={now} />}
      />
    </ScreenFrame>
  );
};

export default ReviewsScreen;
