import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { ActionButton } from '@components/common';
import { palette } from '@constants/theme';

/** The system's own picker: inline on an iPhone, and a dialog behind a button on Android. */
const NativePicker = ({ label, text, onPick, ...picker }) => {
  const props = { ...picker, onValueChange: (event, picked) => onPick(picked) };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        display="compact"
        themeVariant="light"
        accentColor={palette.frame}
        {...props}
      />
    );
  }
  // Opened by a call, since a re-render would reset a dialog that was opened by rendering.
  return (
    <ActionButton
      kind="soft"
      aria-label={`${label}, ${text}`}
      label={text}
      onPress={() => DateTimePickerAndroid.open({ is24Hour: true, ...props })}
    />
  );
};

export default NativePicker;
