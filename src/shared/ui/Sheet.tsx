import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { MAX_FONT_SCALE } from '@/shared/theme';
import { IsOnCardContext } from './control-surface';
import { useSheetPresentation } from './sheet-presentation';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { MaxFontScaleContext } from './Text';
import { ToastHost } from './ToastHost';

export interface SheetProps extends SheetPanelProps {
  /** Runs once the sheet has left the screen. Open a system picker or a share sheet from here, or iOS drops it. */
  onDismissed?(): void;
}

/** A bottom sheet. Keep it mounted and toggle `isOpen`: its children mount on each opening. */
export function Sheet({ onDismissed, ...panelProps }: SheetProps): ReactElement | null {
  const { isOpen, onClose } = panelProps;
  const isPresented = useSheetPresentation(isOpen, onClose, onDismissed);
  const lastOpenProps = useLastOpenProps(panelProps);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={lastOpenProps.title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.root}>
        <IsOnCardContext value={false}>
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <SheetPanel {...lastOpenProps} isOpen={isOpen} />
          </MaxFontScaleContext>
        </IsOnCardContext>
        {isOpen && <ToastHost placement="top" />}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Keeps the content of a closing sheet on screen after its owner has cleared the state behind it. */
function useLastOpenProps(props: SheetPanelProps): SheetPanelProps {
  const lastOpenProps = useRef(props);
  useEffect(() => {
    if (props.isOpen) lastOpenProps.current = props;
  });
  return props.isOpen ? props : lastOpenProps.current;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
