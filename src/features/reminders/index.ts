export { ReminderStatusRow } from './ReminderStatusRow';
export { RemindersScreen } from './RemindersScreen';
export { ReminderTemplateScreen } from './ReminderTemplateScreen';
export { EveningAlerts } from './EveningAlerts';
