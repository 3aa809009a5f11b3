export { AppointmentDetailScreen } from './AppointmentDetailScreen';
export { AppointmentFormScreen } from './AppointmentFormScreen';
export { NextAppointmentScreen } from './NextAppointmentScreen';
