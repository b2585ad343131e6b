import type { Locale } from '@yacht-delivery/contract';
import { en } from './en.ts';
import { es } from './es.ts';
import { fr } from './fr.ts';
import { it } from './it.ts';
import type { Translation } from './translation.ts';

/** The French, Spanish and Italian texts are model-written. */
export const TRANSLATIONS: Record<Locale, Translation> = { en, fr, es, it };
