import { Linking } from 'react-native';
import { links } from './links';
import NativeWidgets from './specs/NativeWidgets';

jest.mock('./specs/NativeWidgets', () => ({ startLinkDelivery: jest.fn() }));

it('reports the link that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue('hoodpin://map');

  expect(await new Promise(resolve => links.subscribe(resolve))).toBe('hoodpin://map');
});

it('listens before it releases the link that iOS holds', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(NativeWidgets.startLinkDelivery).mockImplementation(() => {
    jest.mocked(Linking.addEventListener).mock.lastCall![1]({ url: 'hoodpin://cruise' });
  });

  expect(await new Promise(resolve => links.subscribe(resolve))).toBe('hoodpin://cruise');
});
