import { useState } from 'react';

import type { DevServices } from '../devServices';
import type { BillingEventType } from '../fakeBilling';
import { PanelButton, PanelSection, PanelSwitch, PanelText } from './panelParts';

const EVENT_BUTTONS: [string, BillingEventType][] = [
  ['Simulate expiry', 'expired'],
  ['Simulate grace', 'billing_issue'],
  ['Simulate renewal', 'renewed'],
  ['Simulate cancellation', 'cancelled'],
];

export function BillingSection({ services: { billing } }: { services: DevServices }) {
  const [result, setResult] = useState('');

  function sendEvent(type: BillingEventType) {
    billing.sendEvent(type).then(
      ({ status }) => setResult(`status = ${status}`),
      (error: Error) => setResult(error.message),
    );
  }

  return (
    <PanelSection title="Billing">
      {EVENT_BUTTONS.map(([label, type]) => (
        <PanelButton key={type} label={label} onPress={() => sendEvent(type)} />
      ))}
      <PanelText>{result}</PanelText>
      <PanelSwitch label="Slow reply" state={billing.switches.isSlow} />
      <PanelSwitch label="Refused purchase" state={billing.switches.isRefused} />
      <PanelSwitch label="Cancelled purchase" state={billing.switches.isCancelled} />
      <PanelSwitch label="Pending purchase" state={billing.switches.isPending} />
      <PanelSwitch label="No store billing" state={billing.switches.isStoreMissing} />
    </PanelSection>
  );
}
