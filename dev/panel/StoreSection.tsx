import type { ReactElement } from 'react';
import { PURCHASE_OUTCOMES, type PurchaseOutcome } from '../../test/fakes/billing';
import { Row, Section, type SectionProps } from './controls';

export function StoreSection({ device: { billing } }: SectionProps): ReactElement | null {
  if (!billing) return null;
  return (
    <Section title="App store">
      <label className="row">
        Next purchase
        <select onChange={(event) => billing.setPurchaseOutcome(event.target.value as PurchaseOutcome)}>
          {PURCHASE_OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
      <Row label="Pending payment">
        <button onClick={billing.approvePendingPurchase}>Approve</button>
      </Row>
      <Row label="A subscription to restore">
        <button onClick={billing.subscribeOnAnotherDevice}>Create</button>
      </Row>
      <Row label="A phone that cannot buy">
        <a href="?device=android" target="_blank" rel="noreferrer">
          Open
        </a>
      </Row>
    </Section>
  );
}
