import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render, screen } from '@testing-library/react-native'

import { AndroidDatePicker } from './AndroidDatePicker'

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() } }))

const PROPS = { mode: 'date', value: new Date('2027-02-10T12:00:00Z'), timeZone: 'UTC', isOpen: true, onClose: () => {} }

describe('the Android date picker', () => {
  it('opens one dialog when a callback changes', async () => {
    await render(<AndroidDatePicker {...PROPS} onChange={jest.fn()} />)

    await screen.rerender(<AndroidDatePicker {...PROPS} onChange={jest.fn()} />)

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
  })

  it('passes the selected date to the latest callback', async () => {
    const onChange = jest.fn()
    await render(<AndroidDatePicker {...PROPS} onChange={jest.fn()} />)
    await screen.rerender(<AndroidDatePicker {...PROPS} onChange={onChange} />)

    DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date('2027-02-12T12:00:00Z'))

    expect(onChange).toHaveBeenCalledWith(new Date('2027-02-12T12:00:00Z'))
  })
})
