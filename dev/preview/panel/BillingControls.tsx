import { PURCHASE_OUTCOMES } from '../../fakes/FakeBilling';
import { previewServices } from '../previewServices';
import { PanelSection } from './controls';

const SWITCHES = [
  { property: 'isAvailable', label: 'Store available' },
  { property: 'offersTrial', label: 'Trial offered' },
] as const;

export function BillingControls() {
  const { billing } = previewServices;
  return (
    <PanelSection title="Subscription">
      <button onClick={() => billing.activateSubscription()}>Activate</button>
      <button onClick={() => billing.expireSubscription()}>Expire</button>
      <button onClick={() => billing.refundSubscription()}>Refund</button>
      <button onClick={() => billing.resetAccount()}>Reset store account</button>
      {SWITCHES.map(({ property, label }) => (
        <label key={property}>
          <input
            type="checkbox"
            defaultChecked={billing[property]}
            onChange={event => {
              billing[property] = event.target.checked;
            }}
          />{' '}
          {label}
        </label>
      ))}
      <label>
        Next purchase{' '}
        <select
          onChange={event => {
            billing.purchaseOutcome = PURCHASE_OUTCOMES[event.target.selectedIndex]!;
          }}
        >
          {PURCHASE_OUTCOMES.map(outcome => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
    </PanelSection>
  );
}
