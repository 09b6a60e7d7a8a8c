import {addNote} from './addNote';

export const historyWrites = [addNote] as const;
