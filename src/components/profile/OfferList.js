import { ActionButton, BlankSlate, MenuRow, RowGroup } from '@components/common';
import { Loaded } from '@components/containers';
import { useCurrency } from '@stores/profile';

/** One of the OFFER_KINDS. `onEdit` gets the record, or nothing for a new one. */
const OfferList = ({ kind: { store, noun, icon, hint, describe }, onEdit }) => {
  const currency = useCurrency();
  return (
    <Loaded store={store}>
      {(records) => (
        <>
          {records.length === 0 ? (
            <BlankSlate icon={icon} title={`No ${noun}s yet`} hint={hint} />
          ) : (
            <RowGroup>
              {records.map((record) => (
                <MenuRow
                  key={record.id}
                  icon={icon}
                  {...describe(record, currency)}
                  onPress={() => onEdit(record)}
                />
              ))}
            </RowGroup>
          )}
          <ActionButton kind="outline" icon="add" label={`Add ${noun}`} onPress={onEdit} />
        </>
      )}
    </Loaded>
  );
};

export default OfferList;
