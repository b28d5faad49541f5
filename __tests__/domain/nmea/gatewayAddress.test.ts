import { parseGatewayAddress } from '../../../src/domain/nmea/gatewayAddress';

test.each([
  '192.0.2.1:2000',
  ' TCP://192.0.2.1:2000/ ',
  '192.0.2.1 2000',
  '192,0,2,1 : 2000',
  '١٩٢٫٠٫٢٫١:٢٠٠٠',
])('"%s" is read', text => {
  expect(parseGatewayAddress(text).value).toEqual({ host: '192.0.2.1', port: 2000 });
});

test('a host name without a port takes the port of NMEA 0183', () => {
  expect(parseGatewayAddress('Gateway.invalid').value).toEqual({
    host: 'gateway.invalid',
    port: 10110,
  });
});

test.each([
  [' ', 'empty'],
  ['192.0.2', 'invalid_host'],
  ['192.0.2.256', 'invalid_host'],
  ['192.0.2.1.2000', 'invalid_host'],
  ['192.0.2.1:0', 'invalid_port'],
  ['192.0.2.1:65536', 'invalid_port'],
  ['192.0.2.1:2e3', 'invalid_port'],
  ['udp://192.0.2.1:2000', 'not_tcp'],
])('"%s" is refused as %s', (text, errorCode) => {
  expect(parseGatewayAddress(text)).toEqual({ ok: false, errorCode });
});
