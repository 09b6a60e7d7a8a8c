import type {Attachment} from '../../domain/attachments/records';
import type {DocumentLocale} from './createDocumentLocale';
import {createFactCell, drawHeading, drawPictures} from './pdf/blocks';
import type {PdfWriter} from './pdf/PdfWriter';

const SIGNATURE_HEIGHT = 100;
const FACTS_HEIGHT = 80;

export interface AttachmentWithImage extends Attachment {
  image: Buffer | undefined;
}

/** The signature with the time and the coordinates of signing, on one page. */
export function drawSignature(
  writer: PdfWriter,
  {image, capturedAt, lat, lng}: AttachmentWithImage,
  {t, formatDateTime, formatUtcOffset}: DocumentLocale,
) {
  const location =
    lat === null || lng === null
      ? t('signature.noLocation')
      : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
  drawHeading(writer, t('signature.title'), SIGNATURE_HEIGHT + FACTS_HEIGHT);
  drawPictures(writer, [{image, caption: t('signature.caption')}], {
    height: SIGNATURE_HEIGHT,
    placeholder: t('common.imageUnavailable'),
  });
  writer.writeRow([
    createFactCell(
      t('signature.time'),
      `${formatDateTime(capturedAt)} (${formatUtcOffset(capturedAt)})`,
    ),
    createFactCell(t('signature.location'), location),
  ]);
}
