import {expect, test} from 'vitest';
import {lanAddressOf} from './lanAddressOf';

const v4 = (address, internal = false) => [{address, family: 'IPv4', internal}];

test('prefers the Wi-Fi to loopback, containers, VPNs and an unplugged cable', () => {
  const others = {'lo': v4('127.0.0.1', true), 'docker0': v4('172.17.0.1'), 'vEthernet (WSL)': v4('172.20.0.1'), 'eth0': v4('169.254.3.4')};
  expect(lanAddressOf({...others, utun3: v4('10.8.0.2'), wlan0: v4('192.168.1.20')})).toBe('192.168.1.20');
});

test('finds nothing on a computer with no network', () => {
  expect(lanAddressOf({lo: v4('127.0.0.1', true)})).toBeUndefined();
});
