import {
  IMAGE_BACKGROUND_COLOR,
  JPEG_MIME_TYPE,
  JPEG_QUALITY,
  MAX_IMAGE_SIDE_PX,
} from '../shared/images';

/** Hides the page's own frame and buttons. */
export const SIGNATURE_PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

/**
 * Runs in the pad's WebView. The page loses its background whenever it resizes,
 * and JPEG turns transparent pixels black, so each export is redrawn on white,
 * within the size and quality limits.
 */
export const SIGNATURE_EXPORT_SCRIPT = `
  (function () {
    var canvas = document.querySelector('canvas');
    canvas.toDataURL = function () {
      var scale = Math.min(1, ${MAX_IMAGE_SIDE_PX} / Math.max(canvas.width, canvas.height));
      var output = document.createElement('canvas');
      output.width = Math.round(canvas.width * scale);
      output.height = Math.round(canvas.height * scale);
      var context = output.getContext('2d');
      context.fillStyle = '${IMAGE_BACKGROUND_COLOR}';
      context.fillRect(0, 0, output.width, output.height);
      context.drawImage(canvas, 0, 0, output.width, output.height);
      return output.toDataURL('${JPEG_MIME_TYPE}', ${JPEG_QUALITY});
    };
  })();
  true;
`;
