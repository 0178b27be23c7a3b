import { z } from 'zod';
import { areaSchema, RADIUS_KM } from '#rules/offerFields.js';
import { AppText, Card, Field } from '@components/common';
import { EditorFrame } from '@components/containers';
import { PlaceMap } from '@components/maps';
import { OFFER_KINDS, PlaceSearch } from '@components/profile';
import { typedNumber } from '@utils/typedFields';
import { useOfferEditor } from './useOfferEditor';

const schema = z.looseObject({ radiusKm: typedNumber() }).pipe(areaSchema);
const radiusSchema = typedNumber().pipe(areaSchema.shape.radiusKm);

const AreaEditorScreen = ({ route }) => {
  const { record } = route.params;
  const initial = record
    ? { ...record, radiusKm: String(record.radiusKm) }
    : { label: '', lat: 0, lng: 0, radiusKm: '10' };
  const editor = useOfferEditor(OFFER_KINDS.areas, record, { initial, schema });
  const { form } = editor;
  const { label, lat, lng, radiusKm } = form.values;
  const choose = (place) => Object.entries(place).forEach(([name, value]) => form.setValue(name, value));
  return (
    <EditorFrame {...editor}>
      <Card>
        <PlaceSearch error={form.errors.label} onChoose={choose} />
        {label !== '' && (
          <>
            <AppText look="strong">{label}</AppText>
            <PlaceMap
              lat={lat}
              lng={lng}
              radiusKm={radiusSchema.safeParse(radiusKm).data}
              label={`Map of the area around ${label}`}
            />
          </>
        )}
        <Field
          label="Radius"
          unit="km"
          hint={`From ${RADIUS_KM.min} to ${RADIUS_KM.max}.`}
          inputMode="decimal"
          {...form.field('radiusKm')}
        />
      </Card>
    </EditorFrame>
  );
};

export default AreaEditorScreen;
