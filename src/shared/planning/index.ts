export { DueHorseRow } from './DueHorseRow';
export { DueText } from './DueText';
export { useIsNarrowScreen } from './narrow-screen';
export { createHorseSection, PlanningList, type PlanningItem } from './PlanningList';
export { formatStopStatus } from './stop-status';
export { StopRow } from './StopRow';
export { StopStatusBadge } from './StopStatusBadge';
export { formatWorkload } from './workload';
