import NativeWidgets from './specs/NativeWidgets';
import { widgets } from './widgets';

jest.mock('./specs/NativeWidgets', () => ({ saveSnapshot: jest.fn() }));

it('passes the snapshot as JSON', () => {
  widgets.saveSnapshot({ nextMeets: [], nearbyMeets: [], featuredCar: null, cruise: null });

  expect(NativeWidgets.saveSnapshot).toHaveBeenCalledWith(
    '{"nextMeets":[],"nearbyMeets":[],"featuredCar":null,"cruise":null}',
  );
});
