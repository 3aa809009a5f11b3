import { Skia, type SkImage, type SkTypeface } from '@shopify/react-native-skia';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { PhotoSource } from '@/domain/photos/photos';
import { useAccount } from '@/queries/account-context';
import { useDevice } from '@/queries/device-context';
import { toaster } from '@/shared/ui';
import { getShareDirectory } from '@/sync/share-directory';
import { renderCaptionedImage, type CaptionedImage } from './captioned-image';

const MAX_FILE_NAME_LENGTH = 60;
const FAILURE_MESSAGE = "Couldn't share the picture. Try again.";
const UNAVAILABLE_MESSAGES: Partial<Record<PhotoSource['status'], string>> = {
  needsConnection: 'Needs connection to fetch the full-size photo.',
  notUploaded: "Can't share a photo that hasn't been uploaded from the other device yet.",
};

async function loadImage(uri: string): Promise<SkImage> {
  const image = Skia.Image.MakeImageFromEncoded(await Skia.Data.fromURI(uri));
  if (!image) throw new Error(`uri ${uri} is not a supported image`);
  return image;
}

async function loadTypeface(uri: string): Promise<SkTypeface> {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(uri));
  if (!typeface) throw new Error(`uri ${uri} is not a supported font`);
  return typeface;
}

/** Keeps only letters, digits and hyphens, since the share sheet receives the path as a URL. */
function buildFileName({ title, panels }: CaptionedImage): string {
  const toWords = (text: string) => text.match(/[\p{L}\p{N}]+/gu) ?? [];
  const titlePart = Array.from(toWords(title).join('-')).slice(0, MAX_FILE_NAME_LENGTH).join('');
  return `${[titlePart, ...panels.flatMap(({ caption }) => toWords(caption))].join('-')}.jpg`;
}

/** Renders the photos as one JPEG and opens the share sheet. It reports a failure in a toast. */
export function useSharePhotos(): UseMutationResult<void, Error, CaptionedImage> {
  const { files, fonts, share } = useDevice();
  const { farrierId, photos } = useAccount();

  async function sharePhotos(content: CaptionedImage): Promise<void> {
    const panels = [];
    for (const panel of content.panels) {
      const source = await photos.getSource(panel.photo, 'original');
      if (source.status !== 'ready') {
        toaster.show({ message: UNAVAILABLE_MESSAGES[source.status] ?? FAILURE_MESSAGE });
        return;
      }
      panels.push({ ...panel, image: await loadImage(source.uri) });
    }
    const base64 = renderCaptionedImage({ ...content, panels }, await loadTypeface(fonts.getSemiboldUri()));
    for (const { image } of panels) image.dispose();

    // The receiving app may read the file after the sheet closes, so a file is removed only by the next share.
    const directory = `${getShareDirectory(files, farrierId)}/picture`;
    const path = `${directory}/${buildFileName(content)}`;
    await files.remove(directory);
    await files.writeBase64(path, base64);
    await share.shareFile({ path, mimeType: 'image/jpeg' });
  }

  return useMutation({ mutationFn: sharePhotos, onError: () => toaster.show({ message: FAILURE_MESSAGE }) });
}
