import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { formatCount } from '@/shared/format';

/** Announcements within this interval are spoken as one, so that they do not interrupt each other. */
export const ANNOUNCEMENT_DELAY_MS = 300;

interface Announcement {
  message: string;
  /** Of several pending field errors, only the first is spoken, followed by a count of the rest. */
  isFieldError?: boolean;
}

const pendingAnnouncements = new Set<Announcement>();
const fieldErrorRepeaters = new Set<() => void>();
let flushTimer: ReturnType<typeof setTimeout> | undefined;

function joinAnnouncements(announcements: Announcement[]): string {
  const [firstError, ...otherErrors] = announcements.filter(({ isFieldError }) => isFieldError);
  const messages = announcements.filter((it) => !it.isFieldError || it === firstError).map(({ message }) => message);
  if (otherErrors.length > 0) messages.push(`${formatCount(otherErrors.length, 'more field')} to check.`);
  return [...new Set(messages)].join('\n');
}

function flushAnnouncements(): void {
  const text = joinAnnouncements([...pendingAnnouncements]);
  pendingAnnouncements.clear();
  // Without `queue`, which only iOS has, the announcement would cut off VoiceOver's reading of a newly focused control.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}

function queueAnnouncement(announcement: Announcement): void {
  if (pendingAnnouncements.size === 0) flushTimer = setTimeout(flushAnnouncements, ANNOUNCEMENT_DELAY_MS);
  pendingAnnouncements.add(announcement);
}

function cancelAnnouncement(announcement: Announcement): void {
  pendingAnnouncements.delete(announcement);
  if (pendingAnnouncements.size === 0) clearTimeout(flushTimer);
}

/** Queues `message` for the screen reader, and returns a function that cancels it if it is still pending. */
export function announce(message: string): () => void {
  const announcement = { message };
  queueAnnouncement(announcement);
  return () => cancelAnnouncement(announcement);
}

/** Announces the focused screen's field errors again, for a submit that fails with the same errors as the last one. */
export function repeatFieldErrors(): void {
  fieldErrorRepeaters.forEach((repeat) => repeat());
}

/**
 * Has VoiceOver or TalkBack speak `message` on mount and on each change, unless it is empty or its screen is covered.
 * A message that is replaced or unmounted within `ANNOUNCEMENT_DELAY_MS` is dropped. Use this instead of a live
 * region, which iOS ignores and which Android would speak as well.
 */
export function useAnnouncement(
  message: string | undefined,
  { isFieldError }: Omit<Announcement, 'message'> = {},
): void {
  const navigation = useContext(NavigationContext);
  const isScreenFocused = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (!message) return;
    const announcement = { message, isFieldError };
    const queueIfFocused = () => {
      if (isScreenFocused()) queueAnnouncement(announcement);
    };
    queueIfFocused();
    if (isFieldError) fieldErrorRepeaters.add(queueIfFocused);
    return () => {
      fieldErrorRepeaters.delete(queueIfFocused);
      cancelAnnouncement(announcement);
    };
  }, [message, isFieldError]);
}
