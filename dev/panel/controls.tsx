import type { ReactElement, ReactNode } from 'react';
import type { PreviewDevice } from '../preview/preview-device';

export interface SectionProps {
  device: PreviewDevice;
  deviceName: string;
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** `children` is the row's control: a button, a link or a select. */
export function Row({
  label,
  detail,
  children,
}: {
  label?: string;
  detail?: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <div className="row">
      <span>
        {label}
        {detail && <span className="detail">{detail}</span>}
      </span>
      {children}
    </div>
  );
}

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <label className="row">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
