export { DueHorseRow } from './DueHorseRow';
export { HandlingWarnings } from './HandlingWarnings';
export { createHorseSection, PlanningList, type PlanningItem } from './PlanningList';
export { StopRow } from './StopRow';
export { StopStatusBadge } from './StopStatusBadge';
export { formatWorkload } from './workload';
