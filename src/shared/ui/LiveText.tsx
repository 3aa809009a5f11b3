import { useState, type ReactElement } from 'react';
import { useAnnouncement } from './announcements';
import { Text, type TextProps } from './Text';

interface LiveTextProps extends TextProps {
  children: string;
}

/** A Text whose changes a screen reader announces. Its initial content is not announced. */
export function LiveText(props: LiveTextProps): ReactElement {
  const [initialText] = useState(props.children);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && props.children !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged ? props.children : undefined);
  return <Text {...props} />;
}
