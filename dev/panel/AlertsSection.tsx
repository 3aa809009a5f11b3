import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Row, Section, SwitchRow, type SectionProps } from './controls';

export function AlertsSection({ device: { localAlerts } }: SectionProps): ReactElement {
  const { scheduledAlerts, isPermitted } = useStore(localAlerts.state);
  const [nextAlert] = scheduledAlerts;
  return (
    <Section title="Evening alert">
      <SwitchRow
        label="Notifications allowed"
        isOn={isPermitted}
        onChange={(isOn) => localAlerts.state.setState({ isPermitted: isOn })}
      />
      {nextAlert ? (
        <Row label={nextAlert.title} detail={`Fires at ${nextAlert.firesAt}`}>
          <button onClick={localAlerts.pressAlert}>Press</button>
        </Row>
      ) : (
        <Row detail="None scheduled." />
      )}
    </Section>
  );
}
