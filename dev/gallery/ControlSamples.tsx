import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ButtonRow,
  Card,
  Checkbox,
  Chip,
  DateField,
  IconButton,
  SearchField,
  SelectField,
  Stepper,
  SwitchRow,
  TextField,
  TimeField,
} from '@/shared/ui';
import { GalleryRow, GallerySection, showPressedToast } from './GallerySection';

const SHOE_TYPES = ['Steel', 'Aluminium', 'Glue-on'].map((label) => ({ value: label, label }));

export function ControlSamples(): ReactElement {
  const [query, setQuery] = useState('');
  const [shoeType, setShoeType] = useState('Steel');
  const [isOn, setIsOn] = useState(true);
  const [studCount, setStudCount] = useState(0);
  const [date, setDate] = useState('2027-01-12');
  const [time, setTime] = useState('09:00');
  return (
    <>
      <GallerySection title="Buttons">
        <Button label="Send all (2)" icon={Send} onPress={showPressedToast} />
        <ButtonRow>
          <Button label="Book" variant="secondary" onPress={showPressedToast} />
          <Button label="Cancel" variant="neutral" onPress={showPressedToast} />
          <Button label="Delete" variant="danger" onPress={showPressedToast} />
        </ButtonRow>
        <ButtonRow>
          <Button label="Saving" isLoading onPress={showPressedToast} />
          <Button label="Disabled" isDisabled onPress={showPressedToast} />
          <Button label="Import" variant="text" onPress={showPressedToast} />
        </ButtonRow>
        <GalleryRow>
          <IconButton label="Directions" icon={Navigation} variant="filled" onPress={showPressedToast} />
          <IconButton label="Call" icon={Phone} onPress={showPressedToast} />
          <Chip label="Crack" role="checkbox" isSelected={isOn} onPress={() => setIsOn(!isOn)} />
          <Chip label="Dorsal" hasChevron onPress={showPressedToast} />
        </GalleryRow>
      </GallerySection>
      <GallerySection title="Fields">
        <SearchField label="Search clients" placeholder="Name, town or horse" value={query} onChangeText={setQuery} />
        <TextField label="Email" defaultValue="you@example.com" hint="Only used to sign in." />
        <TextField label="Password" defaultValue="horseshoe" isPassword error="That email and password don't match." />
        <DateField label="Date" value={date} detail="Next due 23 Feb" onChange={setDate} />
        <TimeField label="Start" value={time} onChange={setTime} />
        <Card>
          <SelectField label="Type" options={SHOE_TYPES} value={shoeType} onChange={setShoeType} />
          <SwitchRow label="Pads" value={isOn} onChange={setIsOn} />
          <Stepper label="Studs" value={studCount} minimum={0} maximum={8} onChange={setStudCount} />
          <TextField
            label="Notes"
            defaultValue="Crack has almost grown out. Pads off next time, if the ground is soft."
            multiline
          />
        </Card>
        <Checkbox label="Steel 2 × 8" subtitle="4 fronts, 4 hinds" isChecked={isOn} onChange={setIsOn} />
      </GallerySection>
    </>
  );
}
