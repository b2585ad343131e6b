import type { z } from 'zod';

/** Why a contract text schema refuses `text`, with its length as the schema counts it. */
export function getTextError(schema: z.ZodType<string>, text: string) {
  const issue = schema.safeParse(text).error?.issues[0];
  if (!issue) return null;
  const length = Array.from(text.trim()).length;
  if (issue.code === 'too_big') return { kind: 'tooLong', length } as const;
  return { kind: issue.code === 'too_small' ? 'empty' : 'invalid', length } as const;
}
