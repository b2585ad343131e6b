import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({ apiUrl: z.string(), hasAndroidMapsKey: z.boolean() });

/** The values that app.config.ts validated and placed in `extra`. */
export const buildSettings = buildSettingsSchema.parse(Constants.expoConfig?.extra);
