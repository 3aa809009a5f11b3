export { describeOverlaps } from './appointment-text';
export { AppointmentDetailScreen } from './AppointmentDetailScreen';
export { AppointmentFormScreen } from './AppointmentFormScreen';
export { NextAppointmentScreen } from './NextAppointmentScreen';
