import { HOOVES, type Hoof } from '@/domain/horses/hooves';
import type { Option } from '@/shared/ui';

export const HOOF_OPTIONS: Option<Hoof>[] = HOOVES.map((hoof) => ({ value: hoof, label: hoof }));
