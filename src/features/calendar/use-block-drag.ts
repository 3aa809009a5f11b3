import { GestureStateManager, usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, scrollTo, useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Block } from '@/domain/appointments/calendar-layout';
import { usePlan } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { openSubscribePrompt } from '@/shared/navigation/subscribe-prompt';
import type { DragStore } from './drag-store';
import {
  findFrameIndex,
  getDropTarget,
  getEdgeScrollVelocity,
  getTouchFrame,
  toGridMinute,
  type DropTarget,
  type GridMetrics,
  type Point,
} from './grid-geometry';
import type { GridScroll } from './use-grid-scroll';

const LONG_PRESS_MS = 350;
const PAGING_ZONE_WIDTH = 16;
const PAGING_DELAY_MS = 700;
/** A block lifted near an edge scrolls or pages only after the pointer has travelled this far. */
const EDGE_ARMING_DISTANCE = 12;

interface Grab {
  originMinute: number;
  grabbedMinute: number;
  startPointer: Point;
}

interface BlockDragOptions {
  blocks: readonly Block[];
  metrics: GridMetrics;
  scroll: GridScroll;
  store: DragStore;
  /** `step` is -1 for the previous period and 1 for the next. */
  onPage(step: number): void;
  /** `target` is null when the system cancelled the gesture. */
  onDrop(target: DropTarget | null): void;
}

export interface BlockDrag {
  /** Attach it to the grid's viewport. It belongs to no block, so it survives paging. */
  gesture: PanGesture;
  target: SharedValue<DropTarget | null>;
}

/** Lifts a booked block on a long press. Tracking, snapping and edge scrolling run on the UI thread. */
export function useBlockDrag({ blocks, metrics, scroll, store, onPage, onDrop }: BlockDragOptions): BlockDrag {
  const { haptics } = useDevice();
  const isLapsed = usePlan() === 'lapsed';
  const grab = useSharedValue<Grab | null>(null);
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const target = useSharedValue<DropTarget | null>(null);
  const pagingElapsedMs = useSharedValue(0);

  // A worklet copies each object that it captures, so these hold only numbers, ids and shared values.
  const { scrollRef, offset, maxOffset, viewportHeight } = scroll;
  const viewportWidth = metrics.gutterWidth + metrics.dayWidth * metrics.dayCount;
  const frames = blocks.map((block) => ({
    ...getTouchFrame(block, blocks, metrics),
    origin: { dayIndex: block.dayIndex, startMinute: block.startMinute },
    isMovable: block.stop.appointment.status === 'booked',
  }));

  function reportTarget(nextTarget: DropTarget): void {
    store.setState({ target: nextTarget });
    haptics.trigger('selection');
  }

  function reportPaging(step: number): void {
    haptics.trigger('impact');
    onPage(step);
  }

  function toGridPoint({ x, y }: Point): Point {
    'worklet';
    return { x: x - metrics.gutterWidth, y: y + offset.get() };
  }

  function findMovableIndex(viewportPoint: Point): number {
    'worklet';
    const index = findFrameIndex(frames, toGridPoint(viewportPoint));
    return frames[index]?.isMovable ? index : -1;
  }

  function updateTarget({ originMinute, grabbedMinute }: Grab): void {
    'worklet';
    const previous = target.get();
    const next = getDropTarget(toGridPoint(pointer.get()), originMinute, grabbedMinute, metrics);
    if (next.dayIndex === previous?.dayIndex && next.startMinute === previous.startMinute) return;
    target.set(next);
    scheduleOnRN(reportTarget, next);
  }

  function scrollAtEdge(elapsedMs: number): void {
    'worklet';
    const velocity = getEdgeScrollVelocity(pointer.get().y, viewportHeight);
    if (velocity === 0) return;
    offset.set(clamp(offset.get() + velocity * elapsedMs, 0, maxOffset));
    scrollTo(scrollRef, 0, offset.get(), false);
  }

  function pageAtEdge(elapsedMs: number): void {
    'worklet';
    const { x } = pointer.get();
    const step = Number(x > viewportWidth - PAGING_ZONE_WIDTH) - Number(x < PAGING_ZONE_WIDTH);
    pagingElapsedMs.set(step === 0 ? 0 : pagingElapsedMs.get() + elapsedMs);
    if (pagingElapsedMs.get() < PAGING_DELAY_MS) return;
    pagingElapsedMs.set(0);
    scheduleOnRN(reportPaging, step);
  }

  const edgeLoop = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const currentGrab = grab.get();
    if (!currentGrab) return;
    const { startPointer } = currentGrab;
    if (Math.abs(pointer.get().y - startPointer.y) > EDGE_ARMING_DISTANCE) scrollAtEdge(timeSincePreviousFrame ?? 0);
    if (Math.abs(pointer.get().x - startPointer.x) > EDGE_ARMING_DISTANCE) pageAtEdge(timeSincePreviousFrame ?? 0);
    updateTarget(currentGrab);
  }, false);

  function reportLift(blockIndex: number, origin: DropTarget): void {
    store.setState({ block: blocks[blockIndex] ?? null, target: origin });
    haptics.trigger('impact');
    edgeLoop.setActive(true);
  }

  function reportDrop(finalTarget: DropTarget | null): void {
    edgeLoop.setActive(false);
    onDrop(finalTarget);
  }

  const gesture = usePanGesture({
    activateAfterLongPress: LONG_PRESS_MS,
    maxPointers: 1,
    onTouchesDown: ({ handlerTag, changedTouches: [touch] }) => {
      'worklet';
      // Failing leaves a touch that starts off a block to the scroll view and the swipe, however long it rests.
      if (touch && !grab.get() && findMovableIndex(touch) === -1) GestureStateManager.fail(handlerTag);
    },
    onActivate: ({ x, y }) => {
      'worklet';
      const blockIndex = findMovableIndex({ x, y });
      const origin = frames[blockIndex]?.origin;
      if (!origin) return;
      if (isLapsed) return scheduleOnRN(openSubscribePrompt);
      const grabbedMinute = toGridMinute(toGridPoint({ x, y }).y, metrics);
      grab.set({ originMinute: origin.startMinute, grabbedMinute, startPointer: { x, y } });
      pointer.set({ x, y });
      target.set(origin);
      pagingElapsedMs.set(0);
      scheduleOnRN(reportLift, blockIndex, origin);
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      const currentGrab = grab.get();
      pointer.set({ x, y });
      if (currentGrab) updateTarget(currentGrab);
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!grab.get()) return;
      grab.set(null);
      scheduleOnRN(reportDrop, canceled ? null : target.get());
    },
  });

  return { gesture, target };
}
