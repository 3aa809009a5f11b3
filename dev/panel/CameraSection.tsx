import { useReducer, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Section, SwitchRow, type SectionProps } from './controls';

interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Partial<Record<Value, string>>;
  onChange(value: Value): void;
}

function SelectRow<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  return (
    <label className="row">
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.keys(optionLabels).map((option) => (
          <option key={option} value={option}>
            {optionLabels[option as Value]}
          </option>
        ))}
      </select>
    </label>
  );
}

export function CameraSection({ device: { camera, files, permissions, photoLibrary } }: SectionProps): ReactElement {
  const { cameraStatus, promptResult } = useStore(permissions.state);
  const { hardware } = useStore(camera.state);
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  return (
    <Section title="Camera and photos">
      <SelectRow
        label="Camera"
        value={hardware}
        optionLabels={{ ready: 'Working', failed: 'Fails to start', missing: 'None' }}
        onChange={(value) => camera.state.setState({ hardware: value })}
      />
      <SelectRow
        label="Camera permission"
        value={cameraStatus}
        optionLabels={{ granted: 'Granted', requestable: 'Not asked yet', blocked: 'Blocked' }}
        onChange={(value) => permissions.state.setState({ cameraStatus: value })}
      />
      <SelectRow
        label="Answer to the prompt"
        value={promptResult}
        optionLabels={{ granted: 'Allow', requestable: 'Deny once', blocked: 'Deny for good' }}
        onChange={(value) => permissions.state.setState({ promptResult: value })}
      />
      <SwitchRow
        label="Photo library blocked"
        isOn={photoLibrary.isBlocked}
        onChange={(isOn) => {
          photoLibrary.isBlocked = isOn;
          rerender();
        }}
      />
      <SwitchRow
        label="Disk full"
        isOn={files.isDiskFull()}
        onChange={(isOn) => {
          files.setDiskFull(isOn);
          rerender();
        }}
      />
    </Section>
  );
}
