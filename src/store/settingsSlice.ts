import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {LANGUAGES} from '../../domain/admin/records';
import {NOTIFICATION_KINDS} from '../../domain/notifications/records';
import {parseJson} from '../api/parseJson';

/** The device's own preferences. A missing or invalid value gets its default. */
const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  /** Null follows the device's language. */
  language: z.enum(LANGUAGES).nullable().catch(null),
  notifications: z
    .record(z.enum(NOTIFICATION_KINDS), z.boolean().default(true))
    .prefault({}),
});

export type Settings = z.output<typeof settingsSchema>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

export function parseSettings(text: string | null | undefined): Settings {
  return parseJson(text, settingsSchema) ?? DEFAULT_SETTINGS;
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (_state, {payload}: PayloadAction<Settings>) => payload,
  },
});

export const {settingsChanged} = settingsSlice.actions;
