import { useEffect, useState } from 'react';
import { AppText, Field, FieldProblem, MenuRow } from '@components/common';
import { searchPlaces } from '@stores/offer';

const TYPING_PAUSE = 250;

const PlaceSearch = ({ error, onChoose }) => {
  const [typed, setTyped] = useState('');
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    if (typed.trim() === '') return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const [{ value: places, reason: problem }] = await Promise.allSettled([searchPlaces(typed)]);
      if (isCurrent) setAnswer({ places, problem });
    }, TYPING_PAUSE);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [typed]);

  const choose = (place) => {
    setTyped('');
    setAnswer({});
    onChoose(place);
  };

  const { places, problem } = typed.trim() === '' ? {} : answer;
  return (
    <>
      <Field
        label="Suburb or postcode"
        autoCorrect={false}
        value={typed}
        error={error}
        onChangeText={setTyped}
      />
      <FieldProblem text={problem?.message} />
      {places?.length === 0 && <AppText muted>Nothing matches. Try a nearby suburb, or a postcode.</AppText>}
      {places?.map((place) => (
        <MenuRow
          key={`${place.label} ${place.lat} ${place.lng}`}
          icon="place"
          title={place.label}
          onPress={() => choose(place)}
        />
      ))}
    </>
  );
};

export default PlaceSearch;
