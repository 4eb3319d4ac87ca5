import { act, fireEvent, screen } from '@testing-library/react-native';

import { device, renderOnDevice, returnToApp } from '@/__tests__/support/devices';

import { Scanner } from '../scanner';

const LABEL = 'SN24A00917;A4CF123B9E01';
const WARNING = 'Unrecognized code — enter manually';
const see = (data, raw) => act(() => device.preview.onBarcodeScanned({ data, raw }));

async function open() {
  const onScan = jest.fn();
  await renderOnDevice(<Scanner onScan={onScan} onClose={() => {}} />);
  return onScan;
}

afterEach(() => jest.useRealTimers());

test('a label in view gives one result and one tick, read from the raw text', async () => {
  const onScan = await open();
  for (let frame = 0; frame < 5; frame++) see('display form', LABEL);
  expect(device.preview.barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
  expect(onScan.mock.calls).toEqual([[{ serial: 'SN24A00917', mac: 'A4CF123B9E01' }]]);
  expect(device.ticks).toBe(1);
});

test('the warning holds while a strange code is in view, and goes after it', async () => {
  const onScan = await open();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  for (let sighting = 0; sighting < 10; sighting++) {
    see('hello');
    act(() => jest.advanceTimersByTime(900));
    expect(screen.getByText(WARNING)).toBeTruthy();
  }
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.queryByText(WARNING)).toBeNull();
  expect(onScan).not.toHaveBeenCalled();
});

test('the torch turns on, and nothing is delivered after Enter manually', async () => {
  const onScan = await open();
  fireEvent.press(screen.getByLabelText('Turn torch on'));
  expect(device.preview.enableTorch).toBe(true);
  fireEvent.press(screen.getByLabelText('Enter manually'));
  see(LABEL);
  expect(onScan).not.toHaveBeenCalled();
});

test('a denial offers Settings, is asked about once, and ends when granted there', async () => {
  device.camera = { granted: false, canAskAgain: true };
  const onScan = await open();
  await returnToApp();
  fireEvent.press(screen.getByLabelText('Open Settings'));
  expect(device).toMatchObject({ preview: null, settingsOpened: 1, cameraQuestions: 1 });

  device.camera = { granted: true };
  await returnToApp();
  see(LABEL);
  expect(onScan).toHaveBeenCalledTimes(1);
});
