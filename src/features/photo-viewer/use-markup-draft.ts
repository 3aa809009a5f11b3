import { useState } from 'react';
import { areStrokesEqual } from '@/domain/photos/markup-strokes';
import { PHOTO_TAGS } from '@/domain/photos/photo-tags';
import type { Photo, PhotoTag, Stroke } from '@/domain/records';
import type { MarkupEdit } from '@/storage/photos/photo-viewer';

export interface MarkupDraft {
  strokes: Stroke[];
  tags: PhotoTag[];
  canUndo: boolean;
  /** Null while nothing has changed. */
  edit: MarkupEdit | null;
  addStroke(stroke: Stroke): void;
  clearStrokes(): void;
  undoChange(): void;
  toggleTag(tag: PhotoTag): void;
}

/** Reads `photo` once. Undo reverses Clear too, and goes on to remove the saved strokes one at a time. */
export function useMarkupDraft(photo: Photo): MarkupDraft {
  const [{ id: photoId, markup: initialStrokes, tags: initialTags }] = useState(photo);
  const [history, setHistory] = useState(() =>
    initialStrokes.map((_stroke, index) => initialStrokes.slice(0, index + 1)),
  );
  const [tags, setTags] = useState(initialTags);
  const strokes = history.at(-1) ?? [];

  const changes = {
    ...(!areStrokesEqual(strokes, initialStrokes) && { strokes }),
    ...(PHOTO_TAGS.some((tag) => tags.includes(tag) !== initialTags.includes(tag)) && { tags }),
  };
  return {
    strokes,
    tags,
    canUndo: history.length > 0,
    edit: changes.strokes || changes.tags ? { photoId, initialStrokes, ...changes } : null,
    addStroke: (stroke) => setHistory((states) => [...states, [...(states.at(-1) ?? []), stroke]]),
    clearStrokes: () => setHistory((states) => [...states, []]),
    undoChange: () => setHistory((states) => states.slice(0, -1)),
    toggleTag: (toggledTag) => setTags(PHOTO_TAGS.filter((tag) => tags.includes(tag) !== (tag === toggledTag))),
  };
}
