import { FakeWidgets } from '../../../dev/fakes/FakeWidgets';
import type { WidgetCruiseStatus, WidgetSnapshot } from '../../platform/widgets';
import { EMPTY_SNAPSHOT, WidgetPublisher } from './WidgetPublisher';

let widgets: FakeWidgets;
let publisher: WidgetPublisher;

function buildCruiseSnapshot(overrides: Partial<WidgetCruiseStatus> = {}): WidgetSnapshot {
  const status = {
    gapTitle: 'Gap to Maya',
    gapLabel: '0.2 mi',
    positionLabel: '2 / 4',
    alert: null,
    ...overrides,
  };
  return {
    ...EMPTY_SNAPSHOT,
    cruise: { name: 'Lake run', url: 'hoodpin://cruises/1', members: [], staleAt: 0, status },
  };
}

beforeEach(() => {
  widgets = new FakeWidgets();
  publisher = new WidgetPublisher(widgets);
});

describe('throttling', () => {
  it('saves an unchanged snapshot once', () => {
    publisher.publishSnapshot(EMPTY_SNAPSHOT, true);
    jest.advanceTimersByTime(60_000);

    publisher.publishSnapshot({ ...EMPTY_SNAPSHOT }, true);

    expect(widgets.saveCount).toBe(1);
  });

  it.each([
    [9999, '0.2 mi'],
    [10_000, '0.3 mi'],
  ])('after %i ms, shows the gap %s', (elapsedMs, expectedLabel) => {
    publisher.publishSnapshot(buildCruiseSnapshot(), true);
    jest.advanceTimersByTime(elapsedMs);

    publisher.publishSnapshot(buildCruiseSnapshot({ gapLabel: '0.3 mi' }), true);

    expect(widgets.activity?.status.gapLabel).toBe(expectedLabel);
  });

  it('shows an alert at once', () => {
    publisher.publishSnapshot(buildCruiseSnapshot(), true);

    publisher.publishSnapshot(buildCruiseSnapshot({ alert: 'Convoy split' }), true);

    expect(widgets.activity?.status.alert).toBe('Convoy split');
  });

  it('spends no widget reload on a cruise', () => {
    publisher.publishSnapshot(EMPTY_SNAPSHOT, true);

    publisher.publishSnapshot(buildCruiseSnapshot(), true);

    expect(widgets.reloadCount).toBe(1);
  });
});

describe('Live Activity', () => {
  it('does not start in the background', () => {
    publisher.publishSnapshot(buildCruiseSnapshot(), false);

    expect(widgets.activity).toBeNull();
  });

  it('starts when the app returns to the foreground', () => {
    publisher.publishSnapshot(buildCruiseSnapshot(), false);

    publisher.publishSnapshot(buildCruiseSnapshot(), true);

    expect(widgets.activity?.name).toBe('Lake run');
  });

  it('updates in the background', () => {
    publisher.publishSnapshot(buildCruiseSnapshot(), true);

    publisher.publishSnapshot(buildCruiseSnapshot({ gapLabel: '0.3 mi' }), false);

    expect(widgets.activity?.status.gapLabel).toBe('0.3 mi');
  });

  it('starts again after iOS has ended it', () => {
    publisher.publishSnapshot(buildCruiseSnapshot(), true);
    widgets.activity = null;
    jest.advanceTimersByTime(10_000);

    publisher.publishSnapshot(buildCruiseSnapshot(), true);

    expect(widgets.activity).toMatchObject({ name: 'Lake run' });
  });

  it('ends with the cruise', () => {
    publisher.publishSnapshot(buildCruiseSnapshot(), true);

    publisher.publishSnapshot(EMPTY_SNAPSHOT, true);

    expect(widgets.activity).toBeNull();
  });
});
