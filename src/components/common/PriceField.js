import { currencySymbol } from '#rules/money.js';
import { useCurrency } from '@stores/profile';
import Field from './Field';

// It has no placeholder: the platform never suggests a price.
const PriceField = (props) => <Field inputMode="decimal" unit={currencySymbol(useCurrency())} {...props} />;

export default PriceField;
