export const SHOEING_NOTES = [
  'Good growth all round.',
  'Even wear. No changes.',
  'Wearing the outside branch behind. Fitted a touch wider.',
  'Toes had run forward. Set the fronts back.',
  'Clenches risen on both hinds. Owner has been doing more roadwork.',
  'A little thrush in both fronts. Cleaned out and treated.',
  'Walls shelly around the old nail holes. Nailed higher.',
  'Dressed a medial flare on the right fore.',
  'Stood well today.',
  'Heels improving. More length fitted behind.',
  'Small bruise at the seat of corn, left fore. Eased the heel.',
  '',
  '',
];

export const TRIM_NOTES = [
  'Routine trim. Feet in good order.',
  'Rolled the toes and tidied the frogs.',
  'Some white line stretch. Advised less grass.',
  'Chipped at the quarters on the hard ground. Rounded off.',
  'Very little growth this time.',
  '',
];

/** Newest visit first. */
export const CRACK_NOTES = [
  'Crack has grown out. Wall is sound to the ground.',
  'Only the last inch of the crack is left. No movement.',
  'Crack is growing down well, with solid new wall above it.',
  'Toe crack on the left fore, about two thirds of the way up. Not lame. Cleaned it out and unloaded the toe.',
];

export const APPOINTMENT_NOTES = ['', '', '', '', 'Owner at work. Horses will be in.', 'Ring when ten minutes away.'];

export const PAYMENT_NOTES = ['paid by transfer', 'paid cash', 'invoiced'];
