import {compareText} from '../core/text';
import type {Attachment, AttachmentKind} from './records';

/** The attachments of one kind, oldest first. */
export function selectAttachments(
  attachments: readonly Attachment[],
  kind: AttachmentKind,
): Attachment[] {
  return attachments
    .filter(attachment => attachment.kind === kind)
    .sort(
      (left, right) =>
        compareText(left.capturedAt, right.capturedAt) ||
        compareText(left.id, right.id),
    );
}

/** Attachments are never deleted, so signing again supersedes the earlier signature. */
export function findLatestAttachment(
  attachments: readonly Attachment[],
  kind: AttachmentKind,
): Attachment | undefined {
  return selectAttachments(attachments, kind).pop();
}
