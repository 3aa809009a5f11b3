import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles, radius } from '@/shared/theme';
import { useZoom, ZoomButton, ZoomedPhoto, type Zoom } from '@/shared/zoom';
import { PANE_GAP, useHasVisiblePhoto, usePaneBounds, usePaneGesture, type PairViewProps } from './pair-layout';

function Pane({ zoom, children }: { zoom: Zoom; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <GestureDetector gesture={usePaneGesture(zoom)}>
      <View collapsable={false} style={styles.pane}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Both panes share one zoom, so a gesture on either moves both. */
export function SideBySideView({ pair, hasMarkup }: PairViewProps): ReactElement {
  const styles = useStyles();
  const bounds = usePaneBounds(pair, 2);
  const zoom = useZoom(bounds);
  const hasVisiblePhoto = useHasVisiblePhoto(pair);
  const photoProps = { frame: bounds.frame, zoom, hasMarkup };
  return (
    <View style={styles.row}>
      <Pane zoom={zoom}>
        <ZoomedPhoto {...photoProps} photo={pair.earlier.photo} label="Earlier photo" />
      </Pane>
      <Pane zoom={zoom}>
        <ZoomedPhoto {...photoProps} photo={pair.later.photo} label="Later photo" />
      </Pane>
      {hasVisiblePhoto && <ZoomButton zoom={zoom} style={styles.zoom} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colours }) => ({
  row: { flexDirection: 'row', gap: PANE_GAP },
  pane: { overflow: 'hidden', borderRadius: radius.photo, backgroundColor: colours.surface },
  zoom: { top: 0, right: 0 },
}));
