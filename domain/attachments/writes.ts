import {addAttachment} from './addAttachment';

export const attachmentWrites = [addAttachment] as const;
