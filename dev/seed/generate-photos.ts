import { addDays, addMinutes, type Instant } from '@/domain/dates';
import type { HoofView } from '@/domain/horses/hooves';
import { isShod } from '@/domain/horses/shoes';
import type { PhotoFields, Stroke } from '@/domain/records';
import { fromWallClock } from '@/domain/time-zones';
import type { GeneratorContext, SeedPhoto, SeedVisit } from './practice';
import { getCyclicItem } from './random';

const VIEWS: HoofView[] = ['dorsal', 'lateral', 'sole'];
/** A horse's visits are photographed in runs of this length, so that Compare has pairs. */
const HISTORY_VISIT_COUNT = 4;
const TRAY_BURSTS = [
  { coat: 'grey', dayOffset: -1, time: '15:40' },
  { coat: 'bay', dayOffset: -3, time: '10:15' },
];

/** Newest first. `topY` is where the crack ends in the drawing, as a fraction of its height. */
const CRACK_STAGES = [
  null,
  { fileName: 'chestnut-dorsal-crack-short.jpg', topY: 0.72, label: 'Nearly out' },
  { fileName: 'chestnut-dorsal-crack-medium.jpg', topY: 0.64, label: 'Growing down' },
  { fileName: 'chestnut-dorsal-crack-long.jpg', topY: 0.55, label: 'Toe crack' },
];

function drawCrackMarkup(topY: number, label: string): Stroke[] {
  const createStroke = (tool: Stroke['tool'], colour: Stroke['colour'], coordinates: [number, number][]): Stroke => ({
    tool,
    colour,
    points: coordinates.map(([x, y]) => ({ x, y })),
    text: tool === 'text' ? label : null,
  });
  return [
    createStroke('circle', 'red', [
      [0.46, topY - 0.03],
      [0.64, 0.86],
    ]),
    createStroke('arrow', 'yellow', [
      [0.8, topY - 0.14],
      [0.62, topY - 0.02],
    ]),
    createStroke('text', 'white', [[0.72, topY - 0.19]]),
  ];
}

function createPhoto(
  { random }: GeneratorContext,
  fileName: string,
  takenAt: Instant,
  fields: Partial<PhotoFields> = {},
): SeedPhoto {
  const unassignedFields = { horseId: null, visitId: null, section: null, hoofView: null, tags: [], markup: [] };
  return {
    fileName,
    record: {
      id: random.createId(),
      takenAt,
      width: 900,
      height: 1200,
      rotationDegrees: 0,
      ...unassignedFields,
      ...fields,
    },
  };
}

function generateTrayPhotos(context: GeneratorContext): SeedPhoto[] {
  return TRAY_BURSTS.flatMap(({ coat, dayOffset, time }) => {
    const start = fromWallClock({ date: addDays(context.today, dayOffset), time }, context.timeZone);
    return VIEWS.map((view, viewIndex) => createPhoto(context, `${coat}-${view}.jpg`, addMinutes(start, viewIndex)));
  });
}

function generateVisitPhoto(
  context: GeneratorContext,
  visit: SeedVisit,
  viewIndex: number,
  hasCrack: boolean,
): SeedPhoto {
  const hoofView = VIEWS[viewIndex]!;
  // The dorsal view is the latest, so Compare opens on it.
  const takenAt = addMinutes(visit.appointment.start, 30 + VIEWS.length - viewIndex);
  const fields = { horseId: visit.record.horseId, visitId: visit.record.id, section: 'LF', hoofView } as const;
  const crack = hasCrack && hoofView === 'dorsal' && CRACK_STAGES[visit.cycleIndex];
  if (crack) {
    const markup = drawCrackMarkup(crack.topY, crack.label);
    return createPhoto(context, crack.fileName, takenAt, { ...fields, tags: ['crack', 'watch'], markup });
  }
  return createPhoto(context, `${visit.horse.coat}-${hoofView}.jpg`, takenAt, fields);
}

/** Photographs the left fore of shod horses. The horse `crackedHorseId`, a chestnut, has a crack that grows out. */
export function generatePhotos(context: GeneratorContext, visits: SeedVisit[], crackedHorseId: string): SeedPhoto[] {
  const { photoCount } = context.size;
  const getRunIndex = (visit: SeedVisit) => Math.floor(visit.cycleIndex / HISTORY_VISIT_COUNT);
  const orderedVisits = visits
    .filter((visit) => visit.horse.shoes.some((shoe) => isShod(shoe.type)))
    .sort((a, b) => getRunIndex(a) - getRunIndex(b) || a.record.horseId.localeCompare(b.record.horseId));

  const trayPhotos = generateTrayPhotos(context).slice(0, photoCount);
  const visitPhotos = Array.from({ length: photoCount - trayPhotos.length }, (_, photoIndex) => {
    const visit = getCyclicItem(orderedVisits, Math.floor(photoIndex / VIEWS.length));
    return generateVisitPhoto(context, visit, photoIndex % VIEWS.length, visit.record.horseId === crackedHorseId);
  });
  return [...trayPhotos, ...visitPhotos];
}
