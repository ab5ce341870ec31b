import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { nativeDateTimePicker } from '../nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const VALUE = new Date(2027, 0, 12);

function buildPicker(onChange = jest.fn()) {
  return (
    <nativeDateTimePicker.Picker
      mode="date"
      value={VALUE}
      colorScheme="light"
      onChange={onChange}
      onDismiss={jest.fn()}
    />
  );
}

function getSystemProps() {
  return jest.mocked(SystemDateTimePicker).mock.lastCall![0];
}

it('passes the same props to the system picker when its parent renders again', () => {
  render(buildPicker());
  const initialProps = getSystemProps();

  screen.rerender(buildPicker());

  expect(getSystemProps()).toEqual(initialProps);
});

it('reports a value to the latest onChange', () => {
  const onChange = jest.fn();
  render(buildPicker());
  screen.rerender(buildPicker(onChange));

  getSystemProps().onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, VALUE);

  expect(onChange).toHaveBeenCalledWith(VALUE);
});
