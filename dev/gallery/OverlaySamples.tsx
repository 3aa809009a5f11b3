import { useState, type ReactElement } from 'react';
import { HOOF_OPTIONS } from '@/shared/records/hoof-options';
import { Button, ChipGroup, ConfirmSheet, OptionSheet, Sheet, toaster } from '@/shared/ui';
import { GalleryRow, GallerySection, showPressedToast } from './GallerySection';

const OVERLAYS = ['Sheet', 'Options', 'Confirm'] as const;
const HORSE_OPTIONS = ['Bramble', 'Otto', 'Tilly'].map((name) => ({
  value: name,
  label: name,
  description: 'Hannah Price',
}));

export function OverlaySamples(): ReactElement {
  const [openOverlay, setOpenOverlay] = useState<(typeof OVERLAYS)[number] | null>(null);
  const [hoof, setHoof] = useState('LF');
  const [horse, setHorse] = useState('Bramble');
  const closeOverlay = () => setOpenOverlay(null);
  const showUndoToast = () =>
    toaster.show({ message: 'Bramble deleted', action: { label: 'Undo', onPress: showPressedToast } });
  return (
    <GallerySection title="Sheets and toasts">
      <GalleryRow>
        {OVERLAYS.map((overlay) => (
          <Button key={overlay} label={overlay} variant="secondary" isCompact onPress={() => setOpenOverlay(overlay)} />
        ))}
        <Button label="Toast" variant="secondary" isCompact onPress={showUndoToast} />
      </GalleryRow>
      <Sheet
        isOpen={openOverlay === 'Sheet'}
        title="Assign 3 photos"
        onClose={closeOverlay}
        footer={<Button label="Choose a horse" onPress={() => setOpenOverlay('Options')} />}
      >
        <ChipGroup label="Hoof section" options={HOOF_OPTIONS} value={hoof} onSelect={setHoof} columnCount={4} />
      </Sheet>
      <OptionSheet
        isOpen={openOverlay === 'Options'}
        title="Horse"
        options={HORSE_OPTIONS}
        value={horse}
        searchPlaceholder="Horse or owner"
        onSelect={setHorse}
        onClose={closeOverlay}
      />
      <ConfirmSheet
        isOpen={openOverlay === 'Confirm'}
        title="Delete Hannah Price?"
        message="This also deletes 3 horses, with their visits and photos."
        confirmLabel="Delete client"
        confirmationText="Hannah Price"
        isDestructive
        onConfirm={closeOverlay}
        onClose={closeOverlay}
      />
    </GallerySection>
  );
}
