import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStroke, MAX_STROKE_COUNT } from '@/domain/photos/markup-strokes';
import type { Point } from '@/domain/photos/photo-geometry';
import type { Stroke } from '@/domain/records';
import { useStoreWrite } from '@/queries/store-query';
import { DeletedRecordBanner, useDiscardGuard } from '@/shared/forms';
import { PhotoPlaceholder, useDisplaySource } from '@/shared/photos';
import { Header, Screen, toaster } from '@/shared/ui';
import { MeasuredFrame } from '@/shared/zoom';
import { saveMarkup, type PhotoDetails } from '@/storage/photos/photo-viewer';
import { LabelSheet } from './LabelSheet';
import { MarkupCanvas } from './MarkupCanvas';
import { MarkupToolbar } from './MarkupToolbar';
import { OriginalToggle } from './OriginalToggle';
import { formatPhotoTitle } from './photo-title';
import { ToolHint } from './ToolHint';
import { useMarkupDraft } from './use-markup-draft';

export function MarkupEditor({ details, isDeleted }: { details: PhotoDetails; isDeleted: boolean }): ReactElement {
  const { photo } = details;
  const { source } = useDisplaySource(photo);
  const draft = useMarkupDraft(photo);
  const [tool, setTool] = useState<Stroke['tool']>('pen');
  const [colour, setColour] = useState<Stroke['colour']>('red');
  const [hasMarkup, setHasMarkup] = useState(true);
  const [isHintShown, setHintShown] = useState(true);
  const [labelPoint, setLabelPoint] = useState<Point | null>(null);
  const guard = useDiscardGuard(draft.edit !== null);
  const save = useStoreWrite(saveMarkup, {
    onSuccess() {
      guard.leave();
      toaster.show({ message: 'Markup saved. The original is kept.' });
    },
  });

  function addStroke(points: Point[], text: string | null): void {
    const stroke = createStroke({ tool, colour, points, text }, photo);
    if (!stroke) return;
    draft.addStroke(stroke);
    setHasMarkup(true);
    setHintShown(false);
  }

  function finishGesture(points: Point[]): void {
    if (draft.strokes.length >= MAX_STROKE_COUNT) {
      toaster.show({ message: `A photo holds up to ${MAX_STROKE_COUNT} marks. Undo or clear some first.` });
    } else if (tool === 'text') {
      setLabelPoint(points[0] ?? null);
    } else {
      addStroke(points, null);
    }
  }

  function selectTool(newTool: Stroke['tool']): void {
    setTool(newTool);
    setHintShown(true);
  }

  const saveAction = {
    label: 'Save',
    isDisabled: save.isPending,
    onPress: () => (draft.edit ? save.mutate(draft.edit) : guard.leave()),
  };
  return (
    <Screen
      header={<Header title={formatPhotoTitle(details)} leading="close" action={saveAction} />}
      isImmersive
      isScrollable={false}
      isBannerHidden
    >
      {isDeleted && <DeletedRecordBanner recordName="photo" />}
      <View style={styles.stage}>
        {source.status === 'ready' ? (
          <>
            <MeasuredFrame>
              {(frame) => (
                <MarkupCanvas
                  photo={photo}
                  uri={source.uri}
                  frame={frame}
                  strokes={hasMarkup ? draft.strokes : []}
                  tool={tool}
                  colour={colour}
                  onDraw={finishGesture}
                />
              )}
            </MeasuredFrame>
            {(draft.strokes.length > 0 || !hasMarkup) && (
              <OriginalToggle hasMarkup={hasMarkup} onChange={setHasMarkup} />
            )}
            {isHintShown && <ToolHint tool={tool} />}
          </>
        ) : (
          <PhotoPlaceholder status={source.status} />
        )}
      </View>
      <MarkupToolbar
        draft={draft}
        canDraw={source.status === 'ready'}
        tool={tool}
        colour={colour}
        onToolChange={selectTool}
        onColourChange={setColour}
      />
      <LabelSheet
        isOpen={labelPoint !== null}
        onSubmit={(text) => labelPoint && addStroke([labelPoint], text)}
        onClose={() => setLabelPoint(null)}
      />
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1 } });
