import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../App';
import { encodeOwnShip } from '../../../dev/nmea/createSampleStream';
import { SECOND_MS } from '../../../src/domain/time';
import { openAppStore } from '../../../src/store/openAppStore';
import { advanceTime, launchApp, openTab, pressButton, pressElement } from '../../support/app';
import { createTestServices } from '../../support/createTestServices';

const OWN_SHIP = { lat: 26.5, lon: 56.25, sogKn: 12.4, cogDeg: 215, headingDeg: 214 };

async function openInstruments() {
  await openTab('Settings');
  await pressButton(/Ship’s instruments/);
}

async function connectGateway(addressText = 'gateway.invalid') {
  await openInstruments();
  fireEvent.changeText(screen.getByLabelText('TCP address and port'), addressText);
  await pressButton('Connect');
}

async function sendText({ gateway }, text) {
  act(() => gateway.sendText(text));
  await advanceTime(SECOND_MS);
}

test('a preset fills in the address and contacts nothing', async () => {
  const { services } = await launchApp();
  await openInstruments();
  await pressElement(screen.getByRole('checkbox', { name: 'Vesper' }));
  expect(screen.getByDisplayValue(/:39150$/)).toBeOnTheScreen();
  expect(services.gateway.listAttempts()).toEqual([]);
});

test('an invalid port is refused beside the field', async () => {
  await launchApp();
  await connectGateway('gateway.invalid:70000');
  expect(screen.getByText(/^The port is a whole number/)).toBeOnTheScreen();
});

test('the screen shows what the ship sends', async () => {
  const { services } = await launchApp();
  await connectGateway();
  await sendText(services, encodeOwnShip(OWN_SHIP, true));
  expect(screen.getByLabelText('Position: 26°30.000′N 056°15.000′E')).toBeOnTheScreen();
  expect(screen.getByLabelText('True heading: 214°')).toBeOnTheScreen();
});

test('readings are marked as old once the connection is lost', async () => {
  const { services } = await launchApp();
  await connectGateway();
  await sendText(services, encodeOwnShip(OWN_SHIP, true));

  act(() => services.gateway.setReachable(false));
  await advanceTime(SECOND_MS);

  expect(screen.getByText('Last received, no longer current')).toBeOnTheScreen();
});

test('a gateway that sends another protocol is told from a silent one', async () => {
  const { services } = await launchApp();
  await connectGateway();
  await sendText(services, '17:33:21.107 R 19F51323 01 2F 30 70\r\n');
  expect(screen.getByText('Connected, no usable data')).toBeOnTheScreen();
});

test('ship data causes no commit while its screens are hidden', async () => {
  const services = createTestServices();
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} storePromise={openAppStore(services)} />
    </Profiler>,
  );
  await advanceTime(SECOND_MS);
  await pressButton('Start studying');
  await openTab('Tools');
  await connectGateway();
  await openTab('Books');
  await advanceTime(10 * SECOND_MS);
  onRender.mockClear();

  for (let index = 0; index < 70; index++) await sendText(services, encodeOwnShip(OWN_SHIP, true));

  expect(services.shipData.getSnapshot().messageCounts.RMC).toBe(70);
  expect(onRender).not.toHaveBeenCalled();
});
